import { createRandom } from '@/dev/town/random';
import { TOWN_CENTER, convertToPosition } from '@/dev/town/streetGrid';
import { FEATURE_STATUSES } from '@/domain/entities';
import { closeRing } from '@/domain/geometry/positions';
import type { Geometry, Position } from '@/domain/geometry/types';
import type { Viewport } from '@/domain/map/camera';
import type { MapFeature } from '@/domain/map/featureIndex';
import type { TimeSlicer } from '@/domain/timeSlicer';

export const PHONE_SIZE = { width: 390, height: 844 };
export const NO_SLICING: TimeSlicer = { yieldIfDue: async () => {} };
const JUNCTION_SPACING_M = 100;
const WINDING_ROUTE_SPACING_M = 120;
const WINDING_SEGMENT_LENGTH_M = 15;
const KINDS = { Point: 'object', LineString: 'route', Polygon: 'area' } as const;

/** The position that many metres east and north of the town's centre. */
export function getOffsetPosition(eastM: number, northM: number): Position {
  return convertToPosition([eastM, northM]);
}

export function createViewport(zoom: number, center = TOWN_CENTER): Viewport {
  return { camera: { center, zoom }, size: PHONE_SIZE };
}

export function createMapFeature(
  name: string,
  geometry: Geometry,
  overrides: Partial<MapFeature> = {},
): MapFeature {
  const kind = KINDS[geometry.type];
  return {
    id: name,
    name,
    kind,
    geometry,
    objectType: null,
    status: 'planned',
    lengthM: null,
    ...overrides,
  };
}

export function createPoint(eastM: number, northM: number): Geometry {
  return { type: 'Point', coordinates: getOffsetPosition(eastM, northM) };
}

export function createLine(...offsets: [number, number][]): Geometry {
  return { type: 'LineString', coordinates: offsets.map(convertToPosition) };
}

export function createSquareRing(halfSizeM: number, eastM = 0, northM = 0): Position[] {
  return closeRing([
    getOffsetPosition(eastM - halfSizeM, northM - halfSizeM),
    getOffsetPosition(eastM + halfSizeM, northM - halfSizeM),
    getOffsetPosition(eastM + halfSizeM, northM + halfSizeM),
    getOffsetPosition(eastM - halfSizeM, northM + halfSizeM),
  ]);
}

/**
 * A square network around the town's centre, equally dense at any `featureCount`. Each junction has
 * two street routes, three houses with a drop each, a cabinet and a plot; statuses are random.
 */
export function createNetwork(featureCount: number): MapFeature[] {
  const random = createRandom(featureCount);
  const sideCount = Math.ceil(Math.sqrt(featureCount / 10));
  const features: MapFeature[] = [];
  const addFeature = (geometry: Geometry, overrides?: Partial<MapFeature>) => {
    const status = FEATURE_STATUSES[Math.floor(random() * FEATURE_STATUSES.length)];
    features.push(
      createMapFeature(`Feature ${features.length}`, geometry, { status, ...overrides }),
    );
  };
  for (let junction = 0; features.length < featureCount; junction++) {
    const x = ((junction % sideCount) - sideCount / 2) * JUNCTION_SPACING_M;
    const y = (Math.floor(junction / sideCount) - sideCount / 2) * JUNCTION_SPACING_M;
    const street = { lengthM: JUNCTION_SPACING_M };
    addFeature(createLine([x, y], [x + 30, y + 2], [x + 70, y - 2], [x + 100, y]), street);
    addFeature(createLine([x, y], [x + 2, y + 30], [x - 2, y + 70], [x, y + 100]), street);
    for (const offset of [22, 50, 78]) {
      addFeature(createLine([x + offset, y], [x + offset, y + 16]), { lengthM: 16 });
      addFeature(createPoint(x + offset, y + 16), { objectType: 'house_connection' });
    }
    addFeature(createPoint(x, y), { objectType: 'cabinet' });
    addFeature({ type: 'Polygon', coordinates: [createSquareRing(15, x + 50, y + 60)] });
  }
  return features.slice(0, featureCount);
}

/** Routes of 2 to 38 vertices that start at random around the town's centre and cross by chance. */
export function createWindingRoutes(routeCount: number): MapFeature[] {
  const random = createRandom(routeCount);
  const sideM = Math.sqrt(routeCount) * WINDING_ROUTE_SPACING_M;
  return Array.from({ length: routeCount }, (_, index) => {
    let [eastM, northM] = [(random() - 0.5) * sideM, (random() - 0.5) * sideM];
    let azimuth = random() * 2 * Math.PI;
    const segmentCount = 1 + Math.floor(random() * 37);
    const offsets = Array.from({ length: segmentCount + 1 }, (): [number, number] => {
      azimuth += (random() - 0.5) * 0.7;
      eastM += Math.sin(azimuth) * WINDING_SEGMENT_LENGTH_M;
      northM += Math.cos(azimuth) * WINDING_SEGMENT_LENGTH_M;
      return [eastM, northM];
    });
    return createMapFeature(`Route ${index}`, createLine(...offsets), {
      status: FEATURE_STATUSES[Math.floor(random() * FEATURE_STATUSES.length)],
      lengthM: segmentCount * WINDING_SEGMENT_LENGTH_M,
    });
  });
}
