import type { MapShapes } from '@/device/map/types';

/** Drawing order, from the bottom. */
export const Z_INDEX = {
  network: 1,
  route: 2,
  selectionHalo: 3,
  selection: 4,
  drawing: 5,
  label: 6,
  dot: 7,
  /** Beneath objects, so that it takes no tap from the one the user stands at. */
  location: 8,
  object: 9,
  selectedObject: 10,
  handle: 11,
} as const;

export function mergeShapes(...layers: Partial<MapShapes>[]): MapShapes {
  return {
    polygons: layers.flatMap((layer) => layer.polygons ?? []),
    lines: layers.flatMap((layer) => layer.lines ?? []),
    circles: layers.flatMap((layer) => layer.circles ?? []),
    markers: layers.flatMap((layer) => layer.markers ?? []),
  };
}

export function countShapes({ polygons, lines, circles, markers }: MapShapes): number {
  return polygons.length + lines.length + circles.length + markers.length;
}
