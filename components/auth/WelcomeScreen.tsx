import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner, Button, confirmDiscard, PasswordField, TextField } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useCurrentUser } from '@/hooks/useSession';
import { createSubmitHandler, useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { displayNameSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from './accountSchemas';
import { AuthLayout } from './AuthLayout';

const welcomeSchema = z.object({ displayName: displayNameSchema, newPassword: newPasswordSchema });

/** Follows a sign-in by link for an account that has no password yet. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const user = useCurrentUser();
  const form = useZodForm(welcomeSchema, { displayName: user.displayName, newPassword: '' });
  const { errors, isSubmitting } = form.formState;

  const submit = createSubmitHandler(form, async ({ displayName, newPassword }) => {
    await auth.updateProfile({ displayName });
    await auth.changePassword({ newPassword });
    router.dismissTo('/');
  });

  /** Returns whether the typed name is stored. */
  async function saveDisplayName(): Promise<boolean> {
    const { data: displayName } = displayNameSchema.safeParse(form.getValues('displayName'));
    if (!displayName || displayName === user.displayName) return true;
    try {
      await auth.updateProfile({ displayName });
      return true;
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
      return false;
    }
  }

  const skipPassword = useMutation({
    async mutationFn() {
      if ((await saveDisplayName()) || (await confirmDiscard())) router.dismissTo('/');
    },
  });

  return (
    <AuthLayout title={t('auth.welcome.title')} message={t('auth.welcome.message')}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        selectTextOnFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => !isSubmitting && submit()}
      />
      {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
      <View className="gap-2 pt-1">
        <Button label={t('common.continue')} loading={isSubmitting} onPress={submit} />
        <Button
          variant="plain"
          label={t('auth.welcome.skip')}
          loading={skipPassword.isPending}
          onPress={skipPassword.mutate}
        />
      </View>
    </AuthLayout>
  );
}
