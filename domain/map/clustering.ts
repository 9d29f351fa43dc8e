import { getWorldSize, unprojectFromWorld } from '../geometry/mercator';
import type { Position } from '../geometry/types';
import type { IndexedFeature } from './featureIndex';
import { getCellKey } from './screenGrid';

export interface Cluster {
  position: Position;
  featureCount: number;
}

const CLUSTER_CELL_SIZE = 80;

function groupByCell(entries: IndexedFeature[], cellsPerWorld: number): IndexedFeature[][] {
  const groupsByCell = new Map<number, IndexedFeature[]>();
  for (const entry of entries) {
    const cellKey = getCellKey(entry.path[0]!, cellsPerWorld);
    const group = groupsByCell.get(cellKey);
    if (group) {
      group.push(entry);
    } else {
      groupsByCell.set(cellKey, [entry]);
    }
  }
  return [...groupsByCell.values()];
}

function getMeanPosition(entries: IndexedFeature[]): Position {
  const sumX = entries.reduce((sum, entry) => sum + entry.path[0]![0], 0);
  const sumY = entries.reduce((sum, entry) => sum + entry.path[0]![1], 0);
  return unprojectFromWorld([sumX / entries.length, sumY / entries.length]);
}

export function createCluster(entries: IndexedFeature[]): Cluster {
  return { position: getMeanPosition(entries), featureCount: entries.length };
}

/** Groups features by their first vertex, enlarging the cells until at most `maxCount` remain. */
export function groupFeatures(
  entries: IndexedFeature[],
  zoom: number,
  maxCount: number,
): IndexedFeature[][] {
  let cellsPerWorld = getWorldSize(zoom) / CLUSTER_CELL_SIZE;
  let groups = groupByCell(entries, cellsPerWorld);
  while (groups.length > maxCount) {
    cellsPerWorld /= 1.5;
    groups = groupByCell(entries, cellsPerWorld);
  }
  return groups;
}
