import { colors, tones } from '@/constants/theme';
import type { LocationFix } from '@/device/location/types';
import type { MapLine, MapMarker, MapPolygon, MapShapes } from '@/device/map/types';
import type { Position } from '@/domain/geometry/types';
import type { ObjectOverlay } from '@/domain/map/decluttering';
import type { MapFeature } from '@/domain/map/featureIndex';
import type { AreaOverlay, Overlays, RouteOverlay } from '@/domain/map/overlays';
import type { Formatter } from '@/i18n/format';

import { applyOpacity, getFeatureIcon, getStatusColor } from '../featureAppearance';
import { Z_INDEX } from './mapShapes';
import { ClusterBadge, Disc, HaloDisc, LengthBadge } from './MarkerViews';

/** Opaque, because a merged line overlaps itself. */
const MIXED_STATUS_COLOR = '#A3B8CF';

function createPolygon({ feature, rings }: AreaOverlay): MapPolygon {
  const color = getStatusColor(feature.status);
  const fillColor = applyOpacity(color, 0.05);
  return {
    id: feature.id,
    rings,
    fillColor,
    strokeColor: applyOpacity(color, 0.7),
    strokeWidth: 1.5,
  };
}

function getLineColor(status: RouteOverlay['status'], isOnImagery: boolean): string {
  if (!status) return MIXED_STATUS_COLOR;
  // The grey of a planned route cannot be told from asphalt.
  return status === 'planned' && isOnImagery ? colors.white : getStatusColor(status);
}

function createLine(
  { id, status, positions, isMerged }: RouteOverlay,
  isOnImagery: boolean,
): MapLine {
  const isDashed = status === 'planned' && !isMerged;
  return {
    id,
    positions,
    isDashed,
    color: getLineColor(status, isOnImagery),
    width: isMerged ? 2 : 4,
    zIndex: status ? Z_INDEX.route : Z_INDEX.network,
  };
}

function createObjectMarker({ feature, position, isCompact }: ObjectOverlay): MapMarker {
  const icon = isCompact ? undefined : getFeatureIcon(feature);
  const color = getStatusColor(feature.status);
  return {
    id: `${feature.id}:${color}:${icon}:${feature.name}`,
    position,
    zIndex: isCompact ? Z_INDEX.dot : Z_INDEX.object,
    content: <Disc size={isCompact ? 12 : 32} color={color} icon={icon} label={feature.name} />,
  };
}

export function createFeatureShapes(
  overlays: Overlays,
  formatter: Formatter,
  isOnImagery: boolean,
): Partial<MapShapes> {
  const clusterMarkers = overlays.clusters.map(({ position, featureCount }): MapMarker => ({
    id: `cluster:${position.join()}:${featureCount}`,
    position,
    zIndex: Z_INDEX.object,
    content: <ClusterBadge count={featureCount} />,
  }));
  const labelMarkers = overlays.labels.map(({ feature, position, lengthM }): MapMarker => {
    const text = formatter.formatCompactLength(lengthM);
    const content = <LengthBadge text={text} />;
    return { id: `label:${feature.id}:${text}`, position, zIndex: Z_INDEX.label, content };
  });
  return {
    polygons: overlays.areas.map(createPolygon),
    lines: overlays.routes.map((route) => createLine(route, isOnImagery)),
    markers: [...labelMarkers, ...overlays.objects.map(createObjectMarker), ...clusterMarkers],
  };
}

/** Drawn even when a filter or a cluster hides the feature itself. */
export function createSelectionShapes(feature: MapFeature): Partial<MapShapes> {
  const { geometry } = feature;
  const id = `selection:${feature.id}`;
  const color = getStatusColor(feature.status);
  const haloColor = applyOpacity(color, 0.2);
  if (geometry.type === 'Polygon') {
    const rings = geometry.coordinates;
    const fillColor = applyOpacity(color, 0.12);
    return { polygons: [{ id, rings, fillColor, strokeColor: color, strokeWidth: 3 }] };
  }
  if (geometry.type === 'LineString') {
    const line = { positions: geometry.coordinates, isDashed: false };
    return {
      lines: [
        { ...line, id: `${id}:halo`, color: haloColor, width: 18, zIndex: Z_INDEX.selectionHalo },
        { ...line, id, color, width: 7, zIndex: Z_INDEX.selection },
      ],
    };
  }
  const icon = getFeatureIcon(feature);
  const marker = {
    id: `${id}:${color}:${icon}`,
    position: geometry.coordinates,
    zIndex: Z_INDEX.selectedObject,
    content: <HaloDisc haloSize={56} size={40} color={color} icon={icon} />,
  };
  return { markers: [marker] };
}

export function createLocationShapes({ lon, lat, accuracyM }: LocationFix): Partial<MapShapes> {
  const position: Position = [lon, lat];
  const color = tones.primary.fill;
  const fillColor = applyOpacity(color, 0.12);
  const content = <HaloDisc haloSize={40} size={20} color={color} />;
  return {
    circles: accuracyM ? [{ id: 'accuracy', center: position, radiusM: accuracyM, fillColor }] : [],
    markers: [{ id: 'location', position, zIndex: Z_INDEX.location, content }],
  };
}
