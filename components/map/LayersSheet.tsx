import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import {
  Chip,
  ChipGroup,
  Divider,
  Icon,
  ListRow,
  SectionTitle,
  Sheet,
  SwitchRow,
  Text,
} from '@/components/ui';
import { FEATURE_KINDS, FEATURE_STATUSES, type FeatureStatus } from '@/domain/entities';
import { getObjectTypes } from '@/domain/objectTypes';
import { useCurrentProject } from '@/hooks/useCurrentProject';

import { OBJECT_ICONS, getStatusColor } from './featureAppearance';
import { Disc } from './shapes/MarkerViews';
import type { MapLayers } from './useMapLayers';

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

interface StatusToggleProps {
  status: FeatureStatus;
  isShown: boolean;
  onPress(): void;
}

function StatusToggle({ status, isShown, onPress }: StatusToggleProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isShown}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 px-1 active:opacity-60"
    >
      <Svg width={36} height={8} opacity={isShown ? 1 : 0.35}>
        <Line
          x1={0}
          y1={4}
          x2={36}
          y2={4}
          stroke={getStatusColor(status)}
          strokeWidth={4}
          strokeDasharray={status === 'planned' ? '8 6' : undefined}
        />
      </Svg>
      <Text weight="medium" color={isShown ? 'ink' : 'muted'} className="flex-1">
        {t(`common.status.${status}`)}
      </Text>
      <Icon
        name={isShown ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isShown ? 'primary' : 'muted'}
      />
    </Pressable>
  );
}

function BasemapChoice({ layers }: { layers: MapLayers }) {
  const { t } = useTranslation();
  if (layers.isOffline) {
    return (
      <Text variant="callout" color="muted" className="px-1">
        {t('map.layers.basemapOffline')}
      </Text>
    );
  }
  const types = ['standard', 'satellite', 'offline'] as const;
  return (
    <ChipGroup
      label={t('map.layers.basemap')}
      options={types
        .filter((type) => type !== 'offline' || layers.hasSavedTiles)
        .map((type) => ({ value: type, label: t(`map.layers.${type}`) }))}
      value={layers.basemap.type}
      onChange={(basemapType) => layers.changeSettings({ basemapType })}
    />
  );
}

function ObjectLegend({ sector }: { sector: string }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-y-1.5">
      {getObjectTypes(sector).map((objectType) => (
        <View key={objectType} className="w-1/2 flex-row items-center gap-2 pr-1">
          <Disc size={32} color={getStatusColor('planned')} icon={OBJECT_ICONS[objectType]} />
          <Text variant="caption" className="flex-1">
            {t(`map.objectType.${objectType}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function LayersSheet({ layers, onClose }: { layers: MapLayers; onClose(): void }) {
  const { t } = useTranslation();
  const { project, role } = useCurrentProject();
  const { settings, changeSettings } = layers;
  const { hiddenKinds, hiddenStatuses } = settings;
  return (
    <Sheet visible title={t('map.layers.title')} onClose={onClose}>
      {role !== 'viewer' && (
        <SwitchRow
          flush
          icon="person-outline"
          title={t('map.layers.myTasks')}
          subtitle={t('map.layers.myTasksHint')}
          value={settings.showsOnlyMyTasks}
          onValueChange={(showsOnlyMyTasks) => changeSettings({ showsOnlyMyTasks })}
        />
      )}
      <View>
        <SectionTitle title={t('map.layers.basemap')} />
        <BasemapChoice layers={layers} />
      </View>
      <View>
        <SectionTitle title={t('map.layers.kinds')} />
        <View className="flex-row flex-wrap gap-x-2">
          {FEATURE_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="checkbox"
              label={t(`map.kinds.${kind}`)}
              selected={!hiddenKinds.includes(kind)}
              onPress={() => changeSettings({ hiddenKinds: toggleItem(hiddenKinds, kind) })}
            />
          ))}
        </View>
      </View>
      <View>
        <SectionTitle title={t('map.layers.statuses')} />
        {FEATURE_STATUSES.map((status) => (
          <StatusToggle
            key={status}
            status={status}
            isShown={!hiddenStatuses.includes(status)}
            onPress={() => changeSettings({ hiddenStatuses: toggleItem(hiddenStatuses, status) })}
          />
        ))}
      </View>
      <View>
        <Divider />
        <SwitchRow
          flush
          icon="camera-outline"
          tone="danger"
          title={t('evidence.layer')}
          subtitle={t('evidence.layerHint')}
          value={settings.showsGaps}
          onValueChange={(showsGaps) => changeSettings({ showsGaps })}
        />
        <ListRow
          flush
          icon="cloud-download-outline"
          title={t('map.offline.title')}
          subtitle={t('map.offline.hint')}
          onPress={() => {
            onClose();
            router.push(`/projects/${project.id}/offline-maps`);
          }}
        />
        <Divider />
      </View>
      <View>
        <SectionTitle title={t('map.layers.objects')} />
        <ObjectLegend sector={project.sector} />
        <Text variant="caption" color="muted" className="mt-3 px-1">
          {t('map.layers.overviewHint')}
        </Text>
      </View>
    </Sheet>
  );
}
