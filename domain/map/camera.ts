import { TILE_SIZE, getWorldSize, projectToWorld, unprojectFromWorld } from '../geometry/mercator';
import type { PlanarPoint } from '../geometry/planar';
import { unwrapLongitude } from '../geometry/positions';
import type { Bounds, Position } from '../geometry/types';

export interface Camera {
  /** The position at the centre of the whole view. */
  center: Position;
  /** Fractional Web Mercator zoom level. */
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport {
  camera: Camera;
  size: Size;
}

export const STREET_ZOOM = 18;
export const MAX_ZOOM = 21;
const MIN_FIT_SIZE = 80;

export function convertScreenToPosition({ camera, size }: Viewport, [x, y]: PlanarPoint): Position {
  const worldSize = getWorldSize(camera.zoom);
  const [centerX, centerY] = projectToWorld(camera.center);
  return unprojectFromWorld([
    centerX + (x - size.width / 2) / worldSize,
    centerY + (y - size.height / 2) / worldSize,
  ]);
}

export function convertPositionToScreen(
  { camera, size }: Viewport,
  [longitude, latitude]: Position,
): PlanarPoint {
  const worldSize = getWorldSize(camera.zoom);
  const [centerX, centerY] = projectToWorld(camera.center);
  const [x, y] = projectToWorld([unwrapLongitude(longitude, camera.center[0]), latitude]);
  return [(x - centerX) * worldSize + size.width / 2, (y - centerY) * worldSize + size.height / 2];
}

/** The bounds of the part of the view inside `insets`. */
export function getVisibleBounds(viewport: Viewport, insets: Insets): Bounds {
  const { width, height } = viewport.size;
  const [west, north] = convertScreenToPosition(viewport, [insets.left, insets.top]);
  const [, south] = convertScreenToPosition(viewport, [0, height - insets.bottom]);
  const innerWidth = width - insets.left - insets.right;
  const east = west + (360 * innerWidth) / getWorldSize(viewport.camera.zoom);
  return { west, south, east, north };
}

/** The closest camera, up to `maxZoom`, that shows `bounds` centred inside `insets`. */
export function fitCamera(
  bounds: Bounds,
  size: Size,
  insets: Insets,
  maxZoom = STREET_ZOOM,
): Camera {
  const [minX, minY] = projectToWorld([bounds.west, bounds.north]);
  const [maxX, maxY] = projectToWorld([bounds.east, bounds.south]);
  const innerWidth = Math.max(size.width - insets.left - insets.right, MIN_FIT_SIZE);
  const innerHeight = Math.max(size.height - insets.top - insets.bottom, MIN_FIT_SIZE);
  const fittingWorldSize = Math.min(innerWidth / (maxX - minX), innerHeight / (maxY - minY));
  const zoom = Math.min(Math.log2(fittingWorldSize / TILE_SIZE), maxZoom);
  const worldSize = getWorldSize(zoom);
  const center = unprojectFromWorld([
    (minX + maxX) / 2 + (insets.right - insets.left) / 2 / worldSize,
    (minY + maxY) / 2 + (insets.bottom - insets.top) / 2 / worldSize,
  ]);
  return { center, zoom };
}
