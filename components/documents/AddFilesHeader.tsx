import { useTranslation } from 'react-i18next';

import { IconButton, StackHeader } from '@/components/ui';

import { AddFilesSheets, AddingNotice } from './AddFilesSheets';
import type { AddFiles } from './useAddFiles';

/** The header of a list of documents, with "Add files" for the roles that may. */
export function AddFilesHeader({ title, adding }: { title: string; adding: AddFiles }) {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader
        title={title}
        actions={
          adding.isAllowed && (
            <IconButton
              icon="cloud-upload-outline"
              label={t('documents.add.title')}
              disabled={adding.isPending}
              onPress={adding.open}
              className="mr-2.5"
            />
          )
        }
      />
      <AddingNotice adding={adding} />
      <AddFilesSheets adding={adding} />
    </>
  );
}
