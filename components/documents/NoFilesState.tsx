import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { FOLDER_STYLES } from './appearance';
import type { AddFiles } from './useAddFiles';

export function NoFilesState({ adding }: { adding: AddFiles }) {
  const { t } = useTranslation();
  const { folder } = adding.destination;
  const style = folder ? FOLDER_STYLES[folder] : ({ icon: 'attach' } as const);
  return (
    <EmptyState
      {...style}
      title={t('documents.empty.title')}
      message={t(`documents.empty.${adding.isAllowed ? (folder ?? 'linked') : 'readOnly'}`)}
      action={
        adding.isAllowed
          ? { label: t('documents.add.first'), icon: 'add', onPress: adding.open }
          : undefined
      }
    />
  );
}
