import { useTranslation } from 'react-i18next';

import { useUserNames } from './useMembers';

export function useUserName(userId: string | null): string {
  const { t } = useTranslation();
  return useUserNames().get(userId ?? '') ?? t('common.unknownUser');
}
