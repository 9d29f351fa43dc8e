import { useTranslation } from 'react-i18next';

import { SyncSection } from '@/components/sync/SyncSection';
import {
  confirmAction,
  ListRow,
  ListSection,
  Screen,
  ScreenScroll,
  showErrorToast,
  StackHeader,
  Text,
} from '@/components/ui';
import { useManualSync } from '@/hooks/useManualSync';
import { useDevice, useServices } from '@/hooks/useServices';
import { usePendingItems } from '@/hooks/useSync';

import { AccountSection } from './AccountSection';
import { OfflineMapsSection } from './OfflineMapsSection';
import { StorageSection } from './StorageSection';

function SignOutSection() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { data: items = [] } = usePendingItems();

  async function requestSignOut() {
    const options =
      items.length > 0
        ? {
            title: t('settings.signOut.unsentTitle', { count: items.length }),
            message: t('settings.signOut.unsentMessage'),
            confirmLabel: t('settings.signOut.anyway'),
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
          };
    if (await confirmAction({ ...options, destructive: true })) {
      await auth.signOut().catch(showErrorToast);
    }
  }

  return (
    <ListSection>
      <ListRow
        destructive
        icon="log-out-outline"
        title={t('settings.signOut.action')}
        onPress={requestSignOut}
      />
    </ListSection>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { config } = useDevice();
  const refreshProps = useManualSync();
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScroll {...refreshProps}>
        <SyncSection />
        <AccountSection />
        <OfflineMapsSection />
        <StorageSection />
        <SignOutSection />
        <Text variant="caption" color="muted" className="text-center">
          {t('settings.version', { version: config.appVersion })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
