import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@/components/auth/accountSchemas';
import { FormSheet, PasswordField, showToast } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useCurrentUser } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode } from '@/services/api/errors';

const passwordSchema = z.object({
  currentPassword: z.string().max(256),
  newPassword: newPasswordSchema,
});

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { hasPassword } = useCurrentUser();
  const { control, handleSubmit, setError } = useZodForm(passwordSchema, {
    currentPassword: '',
    newPassword: '',
  });

  const submit = handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await auth.changePassword({ currentPassword: currentPassword || undefined, newPassword });
      showToast(t('settings.password.saved'));
      onClose();
    } catch (error) {
      const field = hasErrorCode(error, 'wrong_password') ? 'currentPassword' : 'root';
      setError(field, { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      control={control}
      title={t(hasPassword ? 'settings.password.change' : 'settings.password.set')}
      submitLabel={t('common.save')}
      onSubmit={submit}
      onClose={onClose}
    >
      {hasPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('settings.password.current')}
          hint={t('settings.password.currentHint')}
          autoComplete="current-password"
        />
      )}
      <PasswordField
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
