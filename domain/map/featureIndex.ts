import Flatbush from 'flatbush';

import type { FeatureKind, FeatureStatus } from '../entities';
import { getWorldSize, projectToWorld, unprojectFromWorld } from '../geometry/mercator';
import type { PlanarPoint } from '../geometry/planar';
import { getOutline, unwrapLongitude } from '../geometry/positions';
import type { Bounds, Geometry, Position } from '../geometry/types';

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
  isRemoved: boolean;
}

/** Up to this many changed features are searched linearly instead of rebuilding the tree. */
const MAX_UNPACKED_COUNT = 200;

function createEmptyBox(): Box {
  return { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
}

function extendBox(box: Box, x: number, y: number): void {
  box.minX = Math.min(box.minX, x);
  box.minY = Math.min(box.minY, y);
  box.maxX = Math.max(box.maxX, x);
  box.maxY = Math.max(box.maxY, y);
}

function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

/** A spatial index that takes single changes cheaply: a static R-tree plus a short list of additions. */
export class FeatureIndex {
  private readonly entriesById = new Map<string, IndexedFeature>();
  private packedEntries: IndexedFeature[] = [];
  private unpackedEntries: IndexedFeature[] = [];
  /** Contains every feature; it does not shrink when one is removed. */
  private readonly extent = createEmptyBox();
  private tree: Flatbush | null = null;
  /** Longitudes are unwrapped around this one, so a project on the antimeridian is contiguous. */
  private referenceLongitude: number | null = null;

  get featureCount(): number {
    return this.entriesById.size;
  }

  projectPosition([longitude, latitude]: Position): PlanarPoint {
    return projectToWorld([unwrapLongitude(longitude, this.referenceLongitude ?? 0), latitude]);
  }

  /** Adds `feature`, or replaces the one with its id. */
  setFeature(feature: MapFeature): void {
    this.removeFeature(feature.id);
    const outline = getOutline(feature.geometry);
    this.referenceLongitude ??= outline[0]![0];
    const path = outline.map((position) => this.projectPosition(position));
    const entry: IndexedFeature = { feature, outline, path, isRemoved: false, ...createEmptyBox() };
    path.forEach((point) => extendBox(entry, point[0], point[1]));
    extendBox(this.extent, entry.minX, entry.minY);
    extendBox(this.extent, entry.maxX, entry.maxY);
    this.entriesById.set(feature.id, entry);
    this.unpackedEntries.push(entry);
  }

  removeFeature(id: string): void {
    const entry = this.entriesById.get(id);
    if (entry) {
      entry.isRemoved = true;
      this.entriesById.delete(id);
    }
  }

  /** Call after a batch of changes. Searches are correct without it, but linear. */
  packIfNeeded(): void {
    if (this.unpackedEntries.length <= MAX_UNPACKED_COUNT || this.featureCount === 0) {
      return;
    }
    this.packedEntries = [...this.entriesById.values()];
    this.unpackedEntries = [];
    const tree = new Flatbush(this.packedEntries.length);
    this.packedEntries.forEach((entry) => tree.add(entry.minX, entry.minY, entry.maxX, entry.maxY));
    tree.finish();
    this.tree = tree;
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
    const { extent } = this;
    return (
      Math.max(box.minX, extent.minX) >= outerBox.minX &&
      Math.max(box.minY, extent.minY) >= outerBox.minY &&
      Math.min(box.maxX, extent.maxX) <= outerBox.maxX &&
      Math.min(box.maxY, extent.maxY) <= outerBox.maxY
    );
  }

  /** The features whose boxes come within `distance` screen points of `center`. */
  searchAround(center: Position, zoom: number, distance: number): IndexedFeature[] {
    return this.searchBox(this.getBoxAround(center, zoom, distance, distance));
  }

  searchBox(box: Box): IndexedFeature[] {
    const packedIndexes = this.tree?.search(box.minX, box.minY, box.maxX, box.maxY) ?? [];
    return packedIndexes
      .map((packedIndex) => this.packedEntries[packedIndex]!)
      .concat(this.unpackedEntries.filter((entry) => intersectsBox(entry, box)))
      .filter((entry) => !entry.isRemoved);
  }

  /** Returns null for an empty index. */
  getBounds(): Bounds | null {
    if (this.featureCount === 0) {
      return null;
    }
    const box = createEmptyBox();
    this.entriesById.forEach((entry) => {
      extendBox(box, entry.minX, entry.minY);
      extendBox(box, entry.maxX, entry.maxY);
    });
    const [west, north] = unprojectFromWorld([box.minX, box.minY]);
    const [, south] = unprojectFromWorld([box.maxX, box.maxY]);
    return { west, south, east: west + (box.maxX - box.minX) * 360, north };
  }
}

export function createFeatureIndex(features: MapFeature[]): FeatureIndex {
  const index = new FeatureIndex();
  features.forEach((feature) => index.setFeature(feature));
  index.packIfNeeded();
  return index;
}
