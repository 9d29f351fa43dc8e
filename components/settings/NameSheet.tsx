import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { displayNameSchema } from '@/components/auth/accountSchemas';
import { FormSheet, showToast, TextField } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useCurrentUser } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/i18n/getErrorMessage';

const nameSchema = z.object({ displayName: displayNameSchema });

export function NameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { displayName } = useCurrentUser();
  const { control, handleSubmit, setError } = useZodForm(nameSchema, { displayName });

  const submit = handleSubmit(async (values) => {
    try {
      await auth.updateProfile(values);
      showToast(t('settings.nameSaved'));
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      control={control}
      title={t('settings.changeName')}
      submitLabel={t('common.save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="displayName"
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
