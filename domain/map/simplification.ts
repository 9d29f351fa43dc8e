import { getWorldSize } from '../geometry/mercator';
import type { Position } from '../geometry/types';
import type { IndexedFeature } from './featureIndex';

const MIN_VERTEX_SPACING = 2;
/** Shorter outlines are cheaper to draw than to simplify. */
const MIN_SIMPLIFIED_VERTEX_COUNT = 16;

/** Returning the same array on the next pan lets the map skip the native update. */
const lastResults = new WeakMap<IndexedFeature, { zoom: number; positions: Position[] }>();

/** Drops vertices that lie within two screen points of the previous one at `zoom`. */
export function simplifyOutline(entry: IndexedFeature, zoom: number): Position[] {
  const { outline, path } = entry;
  if (outline.length < MIN_SIMPLIFIED_VERTEX_COUNT) {
    return outline;
  }
  const lastResult = lastResults.get(entry);
  if (lastResult?.zoom === zoom) {
    return lastResult.positions;
  }
  const minSpacing = MIN_VERTEX_SPACING / getWorldSize(zoom);
  let previous = path[0]!;
  const positions = outline.filter((_, index) => {
    const point = path[index]!;
    const isEndpoint = index === 0 || index === path.length - 1;
    if (!isEndpoint && Math.hypot(point[0] - previous[0], point[1] - previous[1]) < minSpacing) {
      return false;
    }
    previous = point;
    return true;
  });
  lastResults.set(entry, { zoom, positions });
  return positions;
}
