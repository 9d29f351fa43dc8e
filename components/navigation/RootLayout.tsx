import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConflictPrompt } from '@/components/sync/ConflictPrompt';
import { ConfirmHost, EmptyState, Screen, ToastHost } from '@/components/ui';
import { fontAssets } from '@/constants/fonts';
import { useRestoredLanguage } from '@/hooks/useLanguage';
import { useDevice, useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

import { STACK_SCREEN_OPTIONS } from './screenOptions';

function StorageFailedScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  return (
    <Screen>
      <EmptyState
        icon="server-outline"
        tone="danger"
        title={t('navigation.storageFailed.title')}
        message={t('navigation.storageFailed.message')}
        action={{ label: t('common.retry'), onPress: () => auth.restoreSession() }}
      />
    </Screen>
  );
}

function RootStack({ isSignedIn }: { isSignedIn: boolean }) {
  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Protected guard={isSignedIn} redirectTo="sign-in">
        <Stack.Screen name="index" />
        <Stack.Screen name="projects/new" />
        <Stack.Screen name="projects/[projectId]" />
        <Stack.Screen name="settings" />
        <Stack.Screen name="unsent" />
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn} redirectTo="index">
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Screen name="magic-link" />
    </Stack>
  );
}

export function RootLayout() {
  const { queryClient } = useServices();
  const { safeArea } = useDevice();
  const { status, user } = useSession();
  const isLanguageRestored = useRestoredLanguage();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isReady =
    (areFontsLoaded || fontError !== null) && isLanguageRestored && status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  const isSignedIn = status === 'signedIn';
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <safeArea.Provider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="dark" />
          <ConfirmHost>
            {status === 'failed' ? <StorageFailedScreen /> : <RootStack isSignedIn={isSignedIn} />}
          </ConfirmHost>
          {isSignedIn && <ConflictPrompt key={user?.id} />}
          <ToastHost />
        </QueryClientProvider>
      </safeArea.Provider>
    </GestureHandlerRootView>
  );
}
