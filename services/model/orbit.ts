import { MathUtils, PerspectiveCamera, Raycaster, Vector2, Vector3, type Ray } from 'three';

import { getFootprint } from '@/domain/scan/footprint';
import type { Vector } from '@/domain/scan/vector';

import { getCloudPositions, type Model } from './model';

/** A camera that circles `target`. Operations return a new value. */
export interface Orbit {
  target: Vector;
  distance: number;
  azimuthRad: number;
  elevationRad: number;
  /** The radius of the model, which scales the zoom limits and clipping planes. */
  modelRadius: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

/** Density-independent pixels from the top left of the viewport. */
export interface ScreenPoint {
  x: number;
  y: number;
}

const FIELD_OF_VIEW_DEG = 50;
const ROTATION_RAD_PER_PIXEL = 0.008;
const MAX_ELEVATION_RAD = Math.PI / 2 - 0.01;
const MIN_DISTANCE_RATIO = 0.05;
const MAX_DISTANCE_RATIO = 12;
const MIN_TRENCH_LENGTH_M = 3;

/** Looks along a trench from its start; shows any other model whole, from a corner. */
export function createInitialOrbit({ bounds, clouds }: Model): Orbit {
  const size = bounds.getSize(new Vector3());
  const modelRadius = size.length() / 2;
  const target = bounds.getCenter(new Vector3()).toArray();
  const footprint = clouds[0] && getFootprint(getCloudPositions(clouds[0]));
  if (!footprint || footprint.lengthM < Math.max(MIN_TRENCH_LENGTH_M, size.y * 2)) {
    return { target, modelRadius, distance: modelRadius * 4, azimuthRad: 0.6, elevationRad: 0.45 };
  }
  const [directionX, , directionZ] = footprint.direction;
  const azimuthRad = Math.atan2(-directionX, -directionZ);
  return { target, modelRadius, distance: modelRadius * 0.9, azimuthRad, elevationRad: 0.62 };
}

export function createCamera(orbit: Orbit, viewport: ViewportSize): PerspectiveCamera {
  const target = new Vector3(...orbit.target);
  const camera = new PerspectiveCamera(
    FIELD_OF_VIEW_DEG,
    viewport.width / viewport.height,
    orbit.distance / 50,
    orbit.distance + orbit.modelRadius * 6,
  );
  camera.position
    .setFromSphericalCoords(orbit.distance, Math.PI / 2 - orbit.elevationRad, orbit.azimuthRad)
    .add(target);
  camera.lookAt(target);
  camera.updateMatrixWorld();
  return camera;
}

export function rotateOrbit(orbit: Orbit, drag: ScreenPoint): Orbit {
  const elevationRad = orbit.elevationRad + drag.y * ROTATION_RAD_PER_PIXEL;
  return {
    ...orbit,
    azimuthRad: orbit.azimuthRad - drag.x * ROTATION_RAD_PER_PIXEL,
    elevationRad: MathUtils.clamp(elevationRad, -MAX_ELEVATION_RAD, MAX_ELEVATION_RAD),
  };
}

/** Moves the target so that it follows the fingers. */
export function panOrbit(orbit: Orbit, drag: ScreenPoint, viewport: ViewportSize): Orbit {
  const camera = createCamera(orbit, viewport);
  const unitsPerPixel = camera.getViewSize(orbit.distance, new Vector2()).y / viewport.height;
  const target = new Vector3(-drag.x, drag.y, 0)
    .multiplyScalar(unitsPerPixel)
    .applyQuaternion(camera.quaternion)
    .add(new Vector3(...orbit.target));
  return { ...orbit, target: target.toArray() };
}

/** A `scale` above 1 zooms in. */
export function zoomOrbit(orbit: Orbit, scale: number): Orbit {
  const distance = MathUtils.clamp(
    orbit.distance / scale,
    orbit.modelRadius * MIN_DISTANCE_RATIO,
    orbit.modelRadius * MAX_DISTANCE_RATIO,
  );
  return { ...orbit, distance };
}

/** Returns null for a point behind the camera. */
export function projectPoint(
  camera: PerspectiveCamera,
  viewport: ViewportSize,
  point: Vector,
): ScreenPoint | null {
  const position = new Vector3(...point).applyMatrix4(camera.matrixWorldInverse);
  if (position.z > -camera.near) return null;
  const { x, y } = position.applyMatrix4(camera.projectionMatrix);
  return { x: ((1 + x) / 2) * viewport.width, y: ((1 - y) / 2) * viewport.height };
}

export function createRay(
  camera: PerspectiveCamera,
  viewport: ViewportSize,
  { x, y }: ScreenPoint,
): Ray {
  const raycaster = new Raycaster();
  raycaster.setFromCamera(
    new Vector2((2 * x) / viewport.width - 1, 1 - (2 * y) / viewport.height),
    camera,
  );
  return raycaster.ray;
}
