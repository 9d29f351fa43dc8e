import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/navigation/PendingScreen';
import { NoticeScreen } from '@/components/ui';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';

export function TaskMissingScreen() {
  const { t } = useTranslation();
  const isFirstSync = useIsFirstSync();
  if (isFirstSync) return <PendingScreen title={t('task.title')} />;
  return (
    <NoticeScreen
      header={{ title: t('task.title') }}
      icon="trash-outline"
      tone="neutral"
      title={t('task.missingTitle')}
      message={t('task.missingMessage')}
    />
  );
}
