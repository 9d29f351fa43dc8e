import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="trail-sign-outline"
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
        action={{ label: t('navigation.backToProjects'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
