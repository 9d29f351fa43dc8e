import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LinkField } from '@/components/links/LinkField';
import { Banner, ChipField, FormSheet, Text, TextField } from '@/components/ui';
import type { DocumentEntry } from '@/db/queries/documents';
import { getScanDetails } from '@/db/queries/scans';
import { MAX_FILE_NAME_LENGTH, splitFileName } from '@/domain/documents/fileName';
import { formatTags, MAX_TAG_COUNT, MAX_TAG_LENGTH, parseTags } from '@/domain/documents/tags';
import { FOLDERS } from '@/domain/entities';
import { countCodePoints } from '@/domain/text';
import { useUserServices } from '@/hooks/useServices';
import { createSubmitHandler, useZodForm } from '@/hooks/useZodForm';
import { i18n } from '@/i18n';
import { createTextSchema } from '@/i18n/validation';
import { updateDocument } from '@/services/documents/updateDocument';

function createDocumentSchema(suffix: string) {
  return z.object({
    stem: createTextSchema({ minLength: 1, maxLength: MAX_FILE_NAME_LENGTH - suffix.length }),
    tags: z
      .string()
      .transform(parseTags)
      .refine((tags) => tags.length <= MAX_TAG_COUNT, {
        error: () => i18n.t('documents.edit.tooManyTags', { limit: MAX_TAG_COUNT }),
      })
      .refine((tags) => tags.every((tag) => countCodePoints(tag) <= MAX_TAG_LENGTH), {
        error: () => i18n.t('documents.edit.tagTooLong', { limit: MAX_TAG_LENGTH }),
      }),
    folder: z.enum(FOLDERS),
    link: z.object({ featureId: z.string().nullable(), taskId: z.string().nullable() }),
  });
}

export function DocumentFormSheet({ entry, onClose }: { entry: DocumentEntry; onClose(): void }) {
  const { t } = useTranslation();
  const { db, writer } = useUserServices();
  const { document, scanId } = entry;
  const { projectId, folder, featureId, taskId } = document;
  const [scan] = useState(() => (scanId ? getScanDetails(db, projectId, scanId) : null));
  const { stem, suffix } = splitFileName(document.name);
  const form = useZodForm(createDocumentSchema(suffix), {
    stem,
    tags: formatTags(document.tags),
    folder,
    link: { featureId, taskId },
  });
  const { control } = form;
  const isEvidence = document.fieldReportId !== null;

  const submitForm = createSubmitHandler(form, (values) => {
    updateDocument(writer, { document, scan }, values);
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={t('documents.edit.title')}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="stem"
        label={t('documents.edit.name')}
        autoCorrect={false}
        trailing={
          <Text color="muted" className="pr-3.5">
            {suffix}
          </Text>
        }
      />
      <TextField
        control={control}
        name="tags"
        label={t('documents.edit.tags')}
        hint={t('documents.edit.tagsHint')}
        autoCapitalize="none"
      />
      {isEvidence ? (
        <Banner tone="primary" message={t('documents.edit.evidenceHint')} />
      ) : (
        <Controller
          control={control}
          name="link"
          render={({ field }) => (
            <LinkField projectId={projectId} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      {!isEvidence && !scan && (
        <ChipField
          control={control}
          name="folder"
          label={t('documents.folder')}
          options={FOLDERS.map((value) => ({ value, label: t(`common.folder.${value}`) }))}
        />
      )}
    </FormSheet>
  );
}
