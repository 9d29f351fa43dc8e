import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Icon, Text, showErrorToast, type IconName } from '@/components/ui';
import { shadows } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';

import { NO_FILTERS, type MapLayers } from './useMapLayers';
import type { MyLocation } from './useMyLocation';

export function MapNotice({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View
      role="status"
      pointerEvents="none"
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-2xl bg-card px-3 py-1.5"
      style={shadows.raised}
    >
      <Icon name={icon} size={16} color="muted" />
      <Text variant="caption" weight="semibold" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function FloatingBanner({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-control" style={shadows.raised}>
      {children}
    </View>
  );
}

export function LocationDeniedBanner() {
  const { t } = useTranslation();
  const { systemSettings } = useDevice();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <FloatingBanner>
      <Banner
        icon="location-outline"
        message={t('map.notices.locationDenied')}
        action={{
          label: t('map.notices.settings'),
          onPress: () => systemSettings.open().catch(showErrorToast),
        }}
        onDismiss={() => setIsDismissed(true)}
      />
    </FloatingBanner>
  );
}

function LocationNotice({ location: { fix, status } }: { location: MyLocation }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  if (status === 'unavailable') {
    return <MapNotice icon="alert-circle-outline" text={t('map.notices.locationUnavailable')} />;
  }
  if (!fix) return <MapNotice icon="locate" text={t('map.notices.locating')} />;
  if (fix.accuracyM === null) return null;
  const accuracy = formatLength(fix.accuracyM, 0);
  return <MapNotice icon="locate" text={t('map.notices.accuracy', { accuracy })} />;
}

interface MapNoticesProps {
  layers: MapLayers;
  location: MyLocation;
  /** False while a panel needs the room. */
  isBrowsing: boolean;
}

export function MapNotices({ layers, location, isBrowsing }: MapNoticesProps) {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" className="flex-1 gap-2">
      {layers.isOffline && (
        <MapNotice
          icon="cloud-offline-outline"
          text={t(layers.hasSavedTiles ? 'map.notices.offlineTiles' : 'map.notices.offline')}
        />
      )}
      {layers.isFiltered && (
        <FloatingBanner>
          <Banner
            tone="primary"
            icon="funnel-outline"
            message={t('map.notices.filtered')}
            action={{
              label: t('map.notices.showAll'),
              onPress: () => layers.changeSettings(NO_FILTERS),
            }}
          />
        </FloatingBanner>
      )}
      {isBrowsing && layers.settings.showsGaps && (
        <FloatingBanner>
          <Banner
            tone="danger"
            icon="camera-outline"
            message={t('evidence.layerNotice')}
            onDismiss={() => layers.changeSettings({ showsGaps: false })}
          />
        </FloatingBanner>
      )}
      {location.isRequested && !location.isDenied && <LocationNotice location={location} />}
    </View>
  );
}

export function TileAttribution({ text }: { text: string }) {
  return (
    <View pointerEvents="none" className="m-1.5 max-w-[70%] self-end rounded-md bg-card/90 px-1.5">
      <Text variant="micro" color="muted">
        {text}
      </Text>
    </View>
  );
}
