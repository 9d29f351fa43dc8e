import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, showToast } from '@/components/ui';
import { tones } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode } from '@/services/api/errors';

import { AuthLayout } from './AuthLayout';

const REJECTED_LINK_CODES = ['invalid_magic_link', 'validation_failed'];

function MagicLinkVerification({ code }: { code: string }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { status, user } = useSession();
  const isSignedIn = status === 'signedIn';
  // A link must not silently replace the account that is signed in.
  const [needsConsent] = useState(isSignedIn);
  const hasStarted = useRef(false);
  const { mutate, error, isIdle, isSuccess } = useMutation({
    mutationFn: () => auth.signInWithMagicLink(code),
  });

  useEffect(() => {
    // The code is single-use, so a repeated effect must not send it again.
    if (needsConsent || hasStarted.current) return;
    hasStarted.current = true;
    mutate();
  }, [needsConsent, mutate]);

  const hasPassword = user?.hasPassword;
  useEffect(() => {
    if (!isSuccess || !isSignedIn) return;
    if (!hasPassword) {
      router.replace('/welcome');
      return;
    }
    router.dismissTo('/');
    showToast(t('auth.link.signedIn'), {
      label: t('auth.link.setPassword'),
      onPress: () => router.push('/settings?edit=password'),
    });
  }, [isSuccess, isSignedIn, hasPassword, t]);

  const leave = () => router.dismissTo(isSignedIn ? '/' : '/sign-in');
  const leaveLabel = t(isSignedIn ? 'auth.link.staySignedIn' : 'auth.backToSignIn');

  if (REJECTED_LINK_CODES.some((errorCode) => hasErrorCode(error, errorCode))) {
    return (
      <AuthLayout title={t('auth.link.expiredTitle')} message={t('auth.link.expiredMessage')}>
        <Button label={isSignedIn ? leaveLabel : t('auth.link.requestNew')} onPress={leave} />
      </AuthLayout>
    );
  }
  if (error) {
    return (
      <AuthLayout title={t('auth.link.failedTitle')} message={getErrorMessage(error)}>
        <Button label={t('common.retry')} onPress={() => mutate()} />
        <Button variant="tinted" label={leaveLabel} onPress={leave} />
      </AuthLayout>
    );
  }
  if (needsConsent && isIdle) {
    return (
      <AuthLayout
        title={t('auth.link.signedInTitle')}
        message={t('auth.link.signedInMessage', { email: user?.email ?? '' })}
      >
        <Button label={t('auth.link.useLink')} onPress={() => mutate()} />
        <Button variant="tinted" label={leaveLabel} onPress={leave} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('auth.link.verifying')}>
      <ActivityIndicator size="large" color={tones.primary.fill} />
    </AuthLayout>
  );
}

export function MagicLinkScreen() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return <MagicLinkVerification key={code} code={code} />;
}
