import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui';
import type { Link } from '@/db/queries/links';
import { useLinkLabel } from '@/hooks/useLinks';

import { LinkPickerSheet, type LinkTarget } from './LinkPickerSheet';

interface LinkFieldProps {
  projectId: string;
  value: Link;
  onChange(link: Link): void;
  only?: LinkTarget;
  label?: string;
}

/** A form field that links to a map feature or a task. */
export function LinkField({ label, ...pickerProps }: LinkFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = useLinkLabel(pickerProps.value);
  return (
    <>
      <PickerField
        label={label ?? t('links.label')}
        text={text}
        placeholder={t(`links.title.${pickerProps.only ?? 'any'}`)}
        onPress={() => setIsOpen(true)}
        onClear={() => pickerProps.onChange({ featureId: null, taskId: null })}
      />
      <LinkPickerSheet visible={isOpen} onClose={() => setIsOpen(false)} {...pickerProps} />
    </>
  );
}
