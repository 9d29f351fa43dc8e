import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useDevice } from '@/hooks/useServices';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter, safeArea } = useDevice();

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.captureError(error);
  }, [crashReporter, error]);

  function returnToProjects() {
    router.dismissTo('/');
    void retry();
  }

  return (
    <safeArea.Provider>
      <Screen
        footer={
          <>
            <Button label={t('navigation.backToProjects')} onPress={returnToProjects} />
            <Button variant="tinted" label={t('common.retry')} onPress={retry} />
          </>
        }
      >
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title={t('navigation.crash.title')}
          message={t('navigation.crash.message')}
        />
      </Screen>
    </safeArea.Provider>
  );
}
