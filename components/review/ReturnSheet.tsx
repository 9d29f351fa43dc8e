import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, showToast, TextField } from '@/components/ui';
import type { FieldReport } from '@/db/types';
import { MAX_NOTE_LENGTH } from '@/domain/report';
import { useUserServices } from '@/hooks/useServices';
import { createSubmitHandler, useZodForm } from '@/hooks/useZodForm';
import { createTextSchema } from '@/i18n/validation';

const returnSchema = z.object({
  reviewNote: createTextSchema({ minLength: 1, maxLength: MAX_NOTE_LENGTH }),
});

export function ReturnSheet({ report, onClose }: { report: FieldReport; onClose(): void }) {
  const { t } = useTranslation();
  const { writer } = useUserServices();
  const form = useZodForm(returnSchema, { reviewNote: '' });
  const { control } = form;

  const submitForm = createSubmitHandler(form, ({ reviewNote }) => {
    writer.update('fieldReport', report.id, { reviewState: 'returned', reviewNote }, report);
    showToast(t('review.returned'));
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={t('review.returnTitle')}
      submitLabel={t('review.returnSubmit')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        control={control}
        name="reviewNote"
        label={t('review.reason')}
        hint={t('review.reasonHint')}
      />
    </FormSheet>
  );
}
