import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LinkField } from '@/components/links/LinkField';
import { TextField } from '@/components/ui';

import type { ScanForm, ScanFormValues } from './useScanForm';

interface ScanFieldsProps {
  projectId: string;
  form: ScanForm;
  /** Reports every edit, valid or not, so that a draft can keep it. */
  onChange?(values: ScanFormValues): void;
}

export function ScanFields({ projectId, form, onChange }: ScanFieldsProps) {
  const { t } = useTranslation();
  const { control, subscribe } = form;
  const { field: link } = useController({ control, name: 'link' });
  const notifyChange = useEffectEvent((values: ScanFormValues) => onChange?.(values));

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => notifyChange(values) }),
    [subscribe],
  );

  return (
    <>
      <TextField control={control} name="name" label={t('scan.name')} enterKeyHint="done" />
      <LinkField projectId={projectId} value={link.value} onChange={link.onChange} />
    </>
  );
}
