import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LinkField } from '@/components/links/LinkField';
import { TextField } from '@/components/ui';
import type { Link } from '@/db/queries/links';

import type { ScanForm, ScanFormValues } from './useScanForm';

interface ScanFieldsProps {
  projectId: string;
  form: ScanForm;
  /** Reports every edit, valid or not, so that a draft can keep it. */
  onChange?(values: ScanFormValues): void;
  /** With it, the name follows the link until the user edits the name. */
  suggestName?(link: Link): string;
}

export function ScanFields({ projectId, form, onChange, suggestName }: ScanFieldsProps) {
  const { t } = useTranslation();
  const { control, subscribe } = form;
  const { field: link } = useController({ control, name: 'link' });
  const notifyChange = useEffectEvent((values: ScanFormValues) => onChange?.(values));

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => notifyChange(values) }),
    [subscribe],
  );

  function changeLink(newLink: Link): void {
    if (suggestName && form.getValues('name') === suggestName(link.value)) {
      form.setValue('name', suggestName(newLink));
    }
    link.onChange(newLink);
  }

  return (
    <>
      <TextField control={control} name="name" label={t('scan.name')} enterKeyHint="done" />
      <LinkField projectId={projectId} value={link.value} onChange={changeLink} />
    </>
  );
}
