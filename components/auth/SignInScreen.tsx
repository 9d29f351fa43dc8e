import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Banner,
  Button,
  EmailField,
  PasswordField,
  showErrorToast,
  showToast,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useNetworkType } from '@/hooks/useNetworkType';
import { useDevice, useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { emailSchema } from '@/i18n/validation';

import { AuthLayout } from './AuthLayout';

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1).max(256) });

function useMagicLinkRequest() {
  const { auth } = useServices();
  const { language } = useFormatter();
  return useMutation({ mutationFn: (email: string) => auth.requestMagicLink(email, language) });
}

function LinkSent({ email, onBack }: { email: string; onBack(): void }) {
  const { t } = useTranslation();
  const request = useMagicLinkRequest();

  function resendLink() {
    request.mutate(email, {
      onSuccess: () => showToast(t('auth.linkSent.resent')),
      onError: showErrorToast,
    });
  }

  return (
    <AuthLayout title={t('auth.linkSent.title')} message={t('auth.linkSent.message', { email })}>
      <View className="gap-3">
        <Button
          variant="tinted"
          icon="mail-outline"
          label={t('auth.linkSent.resend')}
          loading={request.isPending}
          onPress={resendLink}
        />
        <Button variant="plain" label={t('auth.backToSignIn')} onPress={onBack} />
      </View>
    </AuthLayout>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { haptics } = useDevice();
  const { hasExpired } = useSession();
  const isOffline = useNetworkType() === 'none';
  const linkRequest = useMagicLinkRequest();
  const form = useZodForm(signInSchema, { email: '', password: '' });
  const { isSubmitting } = form.formState;

  const submitPassword = form.handleSubmit(async ({ email, password }) => {
    try {
      await auth.signIn(email, password);
    } catch (error) {
      haptics.notifyError();
      form.setError('password', { message: getErrorMessage(error) });
    }
  });

  async function requestLink() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    linkRequest.mutate(emailSchema.parse(form.getValues('email')));
  }

  if (linkRequest.isSuccess) {
    return <LinkSent email={linkRequest.variables} onBack={linkRequest.reset} />;
  }
  return (
    <AuthLayout title={t('auth.signIn')} message={t('auth.tagline')}>
      {hasExpired && <Banner tone="primary" message={t('auth.expired')} />}
      {isOffline && <Banner icon="cloud-offline" message={t('auth.offline')} />}
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => !isSubmitting && submitPassword()}
      />
      <View className="gap-3 pt-1">
        <Button label={t('auth.signIn')} loading={isSubmitting} onPress={submitPassword} />
        <Button
          variant="tinted"
          icon="mail-outline"
          label={t('auth.requestLink')}
          loading={linkRequest.isPending}
          onPress={requestLink}
        />
        {linkRequest.error && <Banner tone="danger" message={getErrorMessage(linkRequest.error)} />}
        <Text variant="caption" color="muted" className="px-4 text-center">
          {t('auth.linkHint')}
        </Text>
      </View>
    </AuthLayout>
  );
}
