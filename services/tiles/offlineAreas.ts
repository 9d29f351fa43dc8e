import type { KeyValues } from '@/db/keyValues';
import type { HeadlessDevice } from '@/device/types';
import type { Bounds } from '@/domain/geometry/types';
import {
  MAX_OFFLINE_ZOOM,
  countTiles,
  getTilePath,
  getTileUrl,
  listTiles,
  type TileAddress,
  type TileCoverage,
} from '@/domain/map/tiles';

import type { FileStore } from '../files/fileStore';
import { TileError, fetchTile } from './fetchTile';

export interface TileSource {
  urlTemplate: string;
  attribution: string;
  maxZoom: number;
}

interface StoredArea extends TileCoverage {
  id: string;
  /** Counts up from 1 within the project. */
  number: number;
  attribution: string;
  createdAt: string;
  tileCount: number;
  /** The tiles before this index in `listTiles` are on the phone or absent from the source. */
  completedTileCount: number;
  sizeBytes: number;
  problem: TileError['reason'] | 'storage' | null;
}

export interface OfflineArea extends StoredArea {
  state: 'downloading' | 'paused' | 'ready';
}

export const MAX_AREA_TILE_COUNT = 20_000;
/** Typical for a street map or an aerial image of a town. */
const AVERAGE_TILE_BYTES = 20 * 1024;
const PARALLEL_REQUEST_COUNT = 6;

function getCoverage(bounds: Bounds, source: TileSource): TileCoverage {
  return { bounds, maxZoom: Math.min(source.maxZoom, MAX_OFFLINE_ZOOM) };
}

export function estimateArea(bounds: Bounds, source: TileSource) {
  const tileCount = countTiles(getCoverage(bounds, source));
  return { tileCount, sizeBytes: tileCount * AVERAGE_TILE_BYTES };
}

/** A project's areas share one tile directory. Both are wiped with the project. */
export class OfflineAreas {
  private readonly downloads = new Map<string, { abort(): void; completion: Promise<void> }>();

  constructor(
    private readonly device: Pick<HeadlessDevice, 'files' | 'ids'>,
    private readonly keyValues: KeyValues,
    private readonly fileStore: FileStore,
  ) {}

  getTileDirectory(projectId: string): string {
    return `${this.fileStore.getProjectDirectory(projectId)}/tiles`;
  }

  listAreas(projectId: string): OfflineArea[] {
    return this.readAreas(projectId).map((area) => {
      if (area.completedTileCount === area.tileCount) return { ...area, state: 'ready' };
      return { ...area, state: this.downloads.has(area.id) ? 'downloading' : 'paused' };
    });
  }

  /** Returns the area's id; `downloadArea` fetches its tiles. */
  addArea(projectId: string, bounds: Bounds, source: TileSource): string {
    const { tileCount } = estimateArea(bounds, source);
    if (tileCount > MAX_AREA_TILE_COUNT) {
      throw new RangeError(`tileCount ${tileCount} exceeds ${MAX_AREA_TILE_COUNT}.`);
    }
    const areas = this.readAreas(projectId);
    const area: StoredArea = {
      ...getCoverage(bounds, source),
      id: this.device.ids.createUuid(),
      number: (areas.at(-1)?.number ?? 0) + 1,
      attribution: source.attribution,
      createdAt: new Date().toISOString(),
      tileCount,
      completedTileCount: 0,
      sizeBytes: 0,
      problem: null,
    };
    this.writeAreas(projectId, [...areas, area]);
    return area.id;
  }

  /** Starts or resumes. Resolves when the download ends; a failure becomes the area's `problem`. */
  downloadArea(projectId: string, areaId: string, source: TileSource): Promise<void> {
    const running = this.downloads.get(areaId);
    if (running) return running.completion;
    const controller = new AbortController();
    const completion = this.downloadTiles(projectId, areaId, source, controller.signal)
      .catch((error: unknown): StoredArea['problem'] => {
        if (controller.signal.aborted) return null;
        return error instanceof TileError ? error.reason : 'storage';
      })
      .then((problem) => {
        this.downloads.delete(areaId);
        this.updateArea(projectId, areaId, { problem });
      });
    this.downloads.set(areaId, { abort: () => controller.abort(), completion });
    return completion;
  }

  async pauseArea(areaId: string): Promise<void> {
    const download = this.downloads.get(areaId);
    download?.abort();
    await download?.completion;
  }

  /** Also cancels a download. Tiles that another area covers are kept. */
  async deleteArea(projectId: string, areaId: string): Promise<void> {
    await this.pauseArea(areaId);
    const area = this.findArea(projectId, areaId);
    if (!area) return;
    const otherAreas = this.readAreas(projectId).filter(({ id }) => id !== areaId);
    this.writeAreas(projectId, otherAreas);
    const directory = this.getTileDirectory(projectId);
    if (otherAreas.length === 0) return this.device.files.remove(directory);
    const getPaths = (coverage: TileCoverage) =>
      listTiles(coverage).map((tile) => getTilePath(directory, tile));
    const keptPaths = new Set(otherAreas.flatMap(getPaths));
    for (const path of getPaths(area)) {
      if (!keptPaths.has(path)) await this.device.files.remove(path);
    }
  }

  async stop(): Promise<void> {
    await Promise.all([...this.downloads.keys()].map((areaId) => this.pauseArea(areaId)));
  }

  private async downloadTiles(
    projectId: string,
    areaId: string,
    source: TileSource,
    signal: AbortSignal,
  ): Promise<StoredArea['problem']> {
    const area = this.findArea(projectId, areaId);
    if (!area) return null;
    this.updateArea(projectId, areaId, { problem: null });
    const tiles = listTiles(area);
    let { completedTileCount, sizeBytes } = area;
    while (completedTileCount < tiles.length && !signal.aborted) {
      const batch = tiles.slice(completedTileCount, completedTileCount + PARALLEL_REQUEST_COUNT);
      // Every request settles first, so that none writes after the download has ended.
      const results = await Promise.allSettled(
        batch.map((tile) => this.storeTile(projectId, tile, source, signal)),
      );
      if (!this.findArea(projectId, areaId)) {
        // The project was wiped during this batch, whose tiles recreated the directory.
        await this.device.files.remove(this.getTileDirectory(projectId));
        return null;
      }
      for (const result of results) {
        if (result.status === 'rejected') throw result.reason;
        sizeBytes += result.value;
      }
      completedTileCount += batch.length;
      this.updateArea(projectId, areaId, { completedTileCount, sizeBytes });
    }
    if (sizeBytes > 0 || signal.aborted) return null;
    this.updateArea(projectId, areaId, { completedTileCount: 0 });
    return 'source';
  }

  /** Returns the tile's size in bytes. */
  private async storeTile(
    projectId: string,
    tile: TileAddress,
    source: TileSource,
    signal: AbortSignal,
  ): Promise<number> {
    const path = getTilePath(this.getTileDirectory(projectId), tile);
    const storedSize = await this.device.files.getSize(path);
    if (storedSize !== null) return storedSize;
    const bytes = await fetchTile(getTileUrl(source.urlTemplate, tile), signal);
    if (bytes) await this.device.files.writeBytes(path, bytes);
    return bytes?.length ?? 0;
  }

  private readAreas(projectId: string): StoredArea[] {
    return this.keyValues.get<StoredArea[]>(`offlineAreas:${projectId}`) ?? [];
  }

  private writeAreas(projectId: string, areas: StoredArea[]): void {
    this.keyValues.set(`offlineAreas:${projectId}`, areas, projectId);
  }

  private findArea(projectId: string, areaId: string): StoredArea | undefined {
    return this.readAreas(projectId).find(({ id }) => id === areaId);
  }

  private updateArea(projectId: string, areaId: string, changes: Partial<StoredArea>): void {
    const areas = this.readAreas(projectId);
    if (areas.some(({ id }) => id === areaId)) {
      const update = (area: StoredArea) => (area.id === areaId ? { ...area, ...changes } : area);
      this.writeAreas(projectId, areas.map(update));
    }
  }
}
