import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, Input, Sheet, Text } from '@/components/ui';
import type { Project } from '@/db/types';
import { useUserServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/i18n/getErrorMessage';

function normalizeName(name: string): string {
  return name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}

interface DeleteProjectSheetProps {
  project: Project;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteProjectSheet({ project, onDeleted, onClose }: DeleteProjectSheetProps) {
  const { t } = useTranslation();
  const { writer } = useUserServices();
  const [typedName, setTypedName] = useState('');
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: async () => writer.remove('project', project.id),
    onSuccess: onDeleted,
  });

  const label = t('projects.deletion.prompt');
  return (
    <Sheet
      visible
      title={t('projects.deletion.title')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('projects.deletion.confirm')}
          disabled={normalizeName(typedName) !== normalizeName(project.name)}
          loading={isPending || isSuccess}
          onPress={() => mutate()}
        />
      }
    >
      <Text variant="callout" color="muted">
        {t('projects.deletion.message', { name: project.name })}
      </Text>
      <Field label={label} error={error ? getErrorMessage(error) : undefined}>
        <Input label={label} value={typedName} onChangeText={setTypedName} autoCorrect={false} />
      </Field>
    </Sheet>
  );
}
