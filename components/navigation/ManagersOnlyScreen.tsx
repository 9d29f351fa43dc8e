import { useTranslation } from 'react-i18next';

import { EmptyState, goBack, Screen, StackHeader } from '@/components/ui';

/** Replaces a manager's screen after a role change, or when a link leads another role to it. */
export function ManagersOnlyScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={title} />
      <EmptyState
        icon="lock-closed-outline"
        title={t('navigation.managersOnly.title')}
        message={t('navigation.managersOnly.message')}
        action={{ label: t('common.ok'), variant: 'tinted', onPress: goBack }}
      />
    </Screen>
  );
}
