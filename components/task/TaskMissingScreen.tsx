import { useTranslation } from 'react-i18next';

import { EmptyState, goBack, Screen, StackHeader } from '@/components/ui';

export function TaskMissingScreen() {
  const { t } = useTranslation();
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
