import { useTranslation } from 'react-i18next';

import { NoticeScreen } from '@/components/ui';

/** Replaces a manager's screen after a role change, or when a link leads another role to it. */
export function ManagersOnlyScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <NoticeScreen
      header={{ title }}
      icon="lock-closed-outline"
      title={t('navigation.managersOnly.title')}
      message={t('navigation.managersOnly.message')}
    />
  );
}
