import type { LatLng, Region } from 'react-native-maps';

import { getBoundsCenter } from '@/domain/geometry/bounds';
import type { Position } from '@/domain/geometry/types';
import { getVisibleBounds, type Camera, type Size } from '@/domain/map/camera';
import {
  TILE_SIZE,
  getWorldSize,
  projectToWorld,
  unprojectFromWorld,
} from '@/domain/geometry/mercator';

export function convertToLatLng([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

export function convertToPosition({ longitude, latitude }: LatLng): Position {
  return [longitude, latitude];
}

/** A region covers the view above `bottomPadding`. */
export function convertToRegion(camera: Camera, size: Size, bottomPadding: number): Region {
  const insets = { top: 0, right: 0, bottom: bottomPadding, left: 0 };
  const bounds = getVisibleBounds({ camera, size }, insets);
  return {
    ...convertToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function convertToCamera(region: Region, size: Size, bottomPadding: number): Camera {
  // Android subtracts the edges' longitudes, which is negative across the antimeridian.
  const longitudeSpan = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  const zoom = Math.log2((size.width * 360) / longitudeSpan / TILE_SIZE);
  const [x, top] = projectToWorld([region.longitude, region.latitude + region.latitudeDelta / 2]);
  const [, bottom] = projectToWorld([region.longitude, region.latitude - region.latitudeDelta / 2]);
  const y = (top + bottom) / 2 + bottomPadding / 2 / getWorldSize(zoom);
  return { center: unprojectFromWorld([x, y]), zoom };
}
