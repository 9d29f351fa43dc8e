import type { FeatureKind, FeatureStatus } from '../entities';
import { getWorldSize, projectToWorld, unprojectFromWorld } from '../geometry/mercator';
import type { PlanarPoint } from '../geometry/planar';
import { getOutline, unwrapLongitude } from '../geometry/positions';
import type { Bounds, Geometry, Position } from '../geometry/types';
import type { TimeSlicer } from '../timeSlicer';

/** The fields of a feature that the map draws. */
export interface MapFeature {
  id: string;
  name: string;
  kind: FeatureKind;
  objectType: string | null;
  status: FeatureStatus;
  geometry: Geometry;
  lengthM: number | null;
}

/** In world coordinates, see `projectToWorld`. */
export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface IndexedFeature extends Box {
  feature: MapFeature;
  outline: Position[];
  /** `outline` in world coordinates. */
  path: PlanarPoint[];
}

/** Finds features by their boxes, in memory or in the database. */
export interface FeatureSource {
  featureCount: number;
  /** Contains every feature. */
  extent: Box;
  /** Longitudes are unwrapped around this one, so a project on the antimeridian is contiguous. */
  referenceLongitude: number;
  /** For a small `box`. If it is crowded, features far from its centre may be left out. */
  searchBox(box: Box): IndexedFeature[];
  loadBox(box: Box, slicer: TimeSlicer): Promise<IndexedFeature[]>;
}

export function projectAround(position: Position, referenceLongitude: number): PlanarPoint {
  return projectToWorld([unwrapLongitude(position[0], referenceLongitude), position[1]]);
}

export function indexFeature(feature: MapFeature, referenceLongitude: number): IndexedFeature {
  const outline = getOutline(feature.geometry);
  const path = outline.map((position) => projectAround(position, referenceLongitude));
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  path.forEach((point) => {
    if (point[0] < minX) minX = point[0];
    if (point[0] > maxX) maxX = point[0];
    if (point[1] < minY) minY = point[1];
    if (point[1] > maxY) maxY = point[1];
  });
  return { feature, outline, path, minX, minY, maxX, maxY };
}

export function getExtent(boxes: Box[]): Box {
  const extent = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const box of boxes) {
    extent.minX = Math.min(extent.minX, box.minX);
    extent.minY = Math.min(extent.minY, box.minY);
    extent.maxX = Math.max(extent.maxX, box.maxX);
    extent.maxY = Math.max(extent.maxY, box.maxY);
  }
  return extent;
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

/** Converts between the screen and the world coordinates of a set of features. */
export class FeatureIndex {
  constructor(readonly source: FeatureSource) {}

  get featureCount(): number {
    return this.source.featureCount;
  }

  projectPosition(position: Position): PlanarPoint {
    return projectAround(position, this.source.referenceLongitude);
  }

  /** The box that reaches `halfWidth` by `halfHeight` screen points from `center`. */
  getBoxAround(center: Position, zoom: number, halfWidth: number, halfHeight: number): Box {
    const [x, y] = this.projectPosition(center);
    const worldSize = getWorldSize(zoom);
    return {
      minX: x - halfWidth / worldSize,
      minY: y - halfHeight / worldSize,
      maxX: x + halfWidth / worldSize,
      maxY: y + halfHeight / worldSize,
    };
  }

  /** True if the part of `box` that can hold features lies inside `outerBox`. */
  isBoxCovered(box: Box, outerBox: Box): boolean {
    const { extent } = this.source;
    return (
      Math.max(box.minX, extent.minX) >= outerBox.minX &&
      Math.max(box.minY, extent.minY) >= outerBox.minY &&
      Math.min(box.maxX, extent.maxX) <= outerBox.maxX &&
      Math.min(box.maxY, extent.maxY) <= outerBox.maxY
    );
  }

  /** The features whose boxes come within `distance` screen points of `center`. */
  searchAround(center: Position, zoom: number, distance: number): IndexedFeature[] {
    return this.source.searchBox(this.getBoxAround(center, zoom, distance, distance));
  }

  /** Returns null for an empty index. */
  getBounds(): Bounds | null {
    if (this.featureCount === 0) {
      return null;
    }
    const { minX, minY, maxX, maxY } = this.source.extent;
    const [west, north] = unprojectFromWorld([minX, minY]);
    const [, south] = unprojectFromWorld([maxX, maxY]);
    return { west, south, east: west + (maxX - minX) * 360, north };
  }
}

/** Indexes features that are not in the database. */
export function createFeatureIndex(features: MapFeature[]): FeatureIndex {
  const referenceLongitude = features[0] ? getOutline(features[0].geometry)[0]![0] : 0;
  const entries = features.map((feature) => indexFeature(feature, referenceLongitude));
  const searchBox = (box: Box) => entries.filter((entry) => intersectsBox(entry, box));
  return new FeatureIndex({
    featureCount: entries.length,
    extent: getExtent(entries),
    referenceLongitude,
    searchBox,
    loadBox: async (box) => searchBox(box),
  });
}
