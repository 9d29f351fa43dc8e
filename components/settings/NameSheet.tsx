import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { displayNameSchema } from '@/components/auth/accountSchemas';
import { FormSheet, showToast, TextField } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useCurrentUser } from '@/hooks/useSession';
import { createSubmitHandler, useZodForm } from '@/hooks/useZodForm';

const nameSchema = z.object({ displayName: displayNameSchema });

export function NameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { displayName } = useCurrentUser();
  const form = useZodForm(nameSchema, { displayName });

  const submit = createSubmitHandler(form, async (values) => {
    await auth.updateProfile(values);
    showToast(t('settings.nameSaved'));
    onClose();
  });

  return (
    <FormSheet
      control={form.control}
      title={t('settings.changeName')}
      submitLabel={t('common.save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
