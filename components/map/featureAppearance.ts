import type { IconName } from '@/components/ui';
import { statusTones } from '@/constants/statusTones';
import { tones } from '@/constants/theme';
import type { FeatureKind, FeatureStatus } from '@/domain/entities';
import { isKnownObjectType, type ObjectType } from '@/domain/objectTypes';
import { i18n } from '@/i18n';

interface TypedFeature {
  kind: FeatureKind;
  objectType: string | null;
}

export const KIND_ICONS: Record<FeatureKind, IconName> = {
  area: 'shapes-outline',
  route: 'git-commit-outline',
  object: 'location-outline',
};

export const OBJECT_ICONS: Record<ObjectType, IconName> = {
  point_of_presence: 'radio',
  cabinet: 'server',
  splice_closure: 'git-network',
  manhole: 'disc',
  house_connection: 'home',
  building: 'business',
  pole: 'trail-sign',
  substation: 'flash',
  cable_joint: 'link',
  valve: 'aperture',
  hydrant: 'water',
  pressure_regulator: 'speedometer',
  transfer_station: 'swap-horizontal',
  gully: 'grid',
  street_light: 'bulb',
  pit: 'construct',
  obstacle: 'warning',
  other: 'location',
};

export function getFeatureIcon({ kind, objectType }: TypedFeature): IconName {
  if (kind !== 'object') return KIND_ICONS[kind];
  return OBJECT_ICONS[isKnownObjectType(objectType) ? objectType : 'other'];
}

/** An imported type that Trenchline does not know is shown as it was written. */
export function getFeatureTypeName({ kind, objectType }: TypedFeature): string {
  if (isKnownObjectType(objectType)) return i18n.t(`map.objectType.${objectType}`);
  return objectType || i18n.t(`common.featureKind.${kind}`);
}

export function getStatusColor(status: FeatureStatus): string {
  return tones[statusTones[status]].fill;
}

/** `color` is a six-digit hex colour. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
