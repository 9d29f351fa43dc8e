import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/navigation/PendingScreen';
import { EmptyState, goBack, Screen, StackHeader } from '@/components/ui';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';

export function TaskMissingScreen() {
  const { t } = useTranslation();
  const isFirstSync = useIsFirstSync();
  if (isFirstSync) return <PendingScreen title={t('task.title')} />;
  return (
    <Screen>
      <StackHeader title={t('task.title')} />
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('task.missingTitle')}
        message={t('task.missingMessage')}
        action={{ label: t('common.ok'), variant: 'tinted', onPress: goBack }}
      />
    </Screen>
  );
}
