import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionSheet,
  Banner,
  Button,
  ChipGroup,
  Field,
  ListRow,
  Sheet,
  Text,
} from '@/components/ui';
import { FOLDERS, type Folder } from '@/domain/entities';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { AddResult } from '@/services/documents/addDocuments';

import type { AddFiles } from './useAddFiles';

function SourceSheet({ adding }: { adding: AddFiles }) {
  const { t } = useTranslation();
  const { projectId, featureId, taskId, folder: fixedFolder } = adding.destination;
  const [choice, setChoice] = useState<Folder | 'byType'>('byType');
  const folder = fixedFolder ?? (choice === 'byType' ? undefined : choice);

  return (
    <ActionSheet
      visible={adding.isOpen}
      title={t('documents.add.title')}
      onClose={adding.close}
      actions={[
        {
          label: t('documents.add.files'),
          description: t('documents.add.filesDescription'),
          icon: 'folder-open-outline',
          onPress: () => adding.pickFiles({ picker: 'files', folder }),
        },
        {
          label: t('documents.add.library'),
          icon: 'images-outline',
          tone: 'success',
          onPress: () => adding.pickFiles({ picker: 'library', folder }),
        },
        {
          label: t('documents.add.camera'),
          icon: 'camera-outline',
          tone: 'success',
          onPress: () =>
            router.navigate({
              pathname: `/projects/${projectId}/photo`,
              params: { folder, featureId, taskId },
            }),
        },
      ]}
    >
      {!fixedFolder && (
        <Field
          label={t('documents.folder')}
          hint={folder ? undefined : t('documents.add.byTypeHint')}
        >
          <ChipGroup<Folder | 'byType'>
            label={t('documents.folder')}
            value={choice}
            onChange={setChoice}
            options={[
              { value: 'byType', label: t('documents.add.byType') },
              ...FOLDERS.map((value) => ({ value, label: t(`common.folder.${value}`) })),
            ]}
          />
        </Field>
      )}
    </ActionSheet>
  );
}

function FailureSheet({ result, onClose }: { result: AddResult; onClose(): void }) {
  const { t } = useTranslation();
  const { addedCount, failures } = result;
  return (
    <Sheet
      visible
      title={t('documents.add.refused', { count: failures.length })}
      subtitle={addedCount > 0 ? t('documents.add.othersAdded', { count: addedCount }) : undefined}
      onClose={onClose}
      footer={<Button label={t('common.ok')} onPress={onClose} />}
    >
      <View>
        {failures.map(({ name, error }, index) => (
          <ListRow
            key={index}
            flush
            icon="alert-circle-outline"
            tone="danger"
            title={name}
            subtitle={getErrorMessage(error)}
            subtitleColor="danger"
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('documents.add.acceptedTypes')}
      </Text>
    </Sheet>
  );
}

export function AddFilesSheets({ adding }: { adding: AddFiles }) {
  const { result } = adding;
  return (
    <>
      <SourceSheet adding={adding} />
      {result && result.failures.length > 0 && (
        <FailureSheet result={result} onClose={adding.dismissResult} />
      )}
    </>
  );
}

export function AddingNotice({ adding }: { adding: AddFiles }) {
  const { t } = useTranslation();
  if (!adding.isPending) return null;
  const message = t('documents.add.adding', { count: adding.pickedCount });
  return (
    <View className="px-gutter pb-2">
      <Banner tone="primary" icon="hourglass-outline" message={message} />
    </View>
  );
}
