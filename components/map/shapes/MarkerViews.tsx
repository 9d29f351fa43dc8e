import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { colors, tones } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';

import { applyOpacity } from '../featureAppearance';

// No shadows: Android clips a marker's snapshot to its bounds.

interface DiscProps {
  size: number;
  color: string;
  icon?: IconName;
  label?: string;
}

export function Disc({ size, color, icon, label }: DiscProps) {
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      className="items-center justify-center rounded-full border-white"
      style={{ width: size, height: size, backgroundColor: color, borderWidth: icon ? 2.5 : 2 }}
    >
      {icon && <Icon name={icon} size={size / 2} color="white" />}
    </View>
  );
}

export function HaloDisc({ haloSize, ...disc }: DiscProps & { haloSize: number }) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: haloSize, height: haloSize, backgroundColor: applyOpacity(disc.color, 0.22) }}
    >
      <Disc {...disc} />
    </View>
  );
}

export function ClusterBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View
      role="img"
      aria-label={t('map.cluster', { count })}
      className="h-7 min-w-7 items-center justify-center rounded-full border-2 border-white bg-ink px-1.5"
    >
      <Text variant="micro" weight="bold" color="white" allowFontScaling={false}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

export function LengthBadge({ text }: { text: string }) {
  return (
    <View className="rounded-full border border-border bg-card px-1.5 py-px">
      <Text variant="micro" weight="semibold" allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

/** The transparent or tinted square around the dot is the target for dragging. */
export function VertexHandle({ isSelected, isJoined }: { isSelected: boolean; isJoined: boolean }) {
  const color = isSelected ? tones.primary.fill : colors.ink;
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{ backgroundColor: applyOpacity(color, isSelected || isJoined ? 0.18 : 0) }}
    >
      <View
        className="h-[22px] w-[22px] rounded-full border-4"
        style={{ borderColor: color, backgroundColor: isSelected ? color : colors.white }}
      />
    </View>
  );
}

export function MidpointHandle() {
  return (
    <View className="h-5 w-5 items-center justify-center rounded-full border border-ink bg-card">
      <Icon name="add" size={16} />
    </View>
  );
}
