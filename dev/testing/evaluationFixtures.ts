import { addHours, parseISO } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { upsertEntityRows, upsertRows } from '@/db/rows';
import { historyEntries } from '@/db/schema';
import type { Database } from '@/db/types';
import type { EntityName, Fields } from '@/domain/entities';
import { getDestination } from '@/domain/geometry/geodesy';
import type { Position } from '@/domain/geometry/types';
import { shiftDay } from '@/domain/period';
import { getLocalDate } from '@/domain/progress';
import { SlicedReader } from '@/services/evaluation/slicedReader';

const ROUTE_START: Position = [9.6, 52.6];
const EAST = 90;
const CREATION_DAYS_AGO = 100;

export function getPastDay(daysAgo: number): string {
  return shiftDay(getLocalDate(), -daysAgo);
}

export function getPastTime(daysAgo: number, hour = 12): string {
  return addHours(parseISO(getPastDay(daysAgo)), hour).toISOString();
}

export function createReader(db: Database): SlicedReader {
  return new SlicedReader(db, new AbortController().signal);
}

/** The position `chainageM` along any route of `createRowFactory`. */
export function getRoutePosition(chainageM: number) {
  const [lon, lat] = getDestination(ROUTE_START, EAST, chainageM);
  return { lon, lat, accuracyM: 4 };
}

/** Inserts rows as a pull does, with timestamps that the writer cannot produce. */
export function createRowFactory(db: Database, projectId: string, userId: string) {
  const createdAt = getPastTime(CREATION_DAYS_AGO);
  const defaults = { projectId, version: 1, createdAt, updatedAt: new Date().toISOString() };

  function insertRow(entity: EntityName, fields: Fields): string {
    const id = randomUUID();
    upsertEntityRows(db, entity, [{ ...defaults, id, ...fields }]);
    return id;
  }

  return {
    insertRow,
    insertRoute(lengthM: number, fields: Fields = {}) {
      const coordinates = [ROUTE_START, getDestination(ROUTE_START, EAST, lengthM)];
      const geometry = { type: 'LineString', coordinates };
      return insertRow('feature', {
        kind: 'route',
        name: 'Lindenallee',
        lengthM,
        geometry,
        ...fields,
      });
    },
    insertPackage: (fields: Fields = {}) => insertRow('workPackage', { name: 'North', ...fields }),
    insertTask: (workPackageId: string, fields: Fields = {}) =>
      insertRow('task', { workPackageId, title: 'Dig', ...fields }),
    insertReport: (daysAgo: number, fields: Fields) =>
      insertRow('fieldReport', { authorId: userId, capturedAt: getPastTime(daysAgo), ...fields }),
    insertPhoto: (fields: Fields) =>
      insertRow('document', {
        uploadedBy: userId,
        folder: 'photos',
        name: 'trench.jpg',
        mime: 'image/jpeg',
        sizeBytes: 1000,
        fileRef: randomUUID(),
        ...fields,
      }),
    insertHistoryEntry(entity: EntityName, entityId: string, daysAgo: number, fields: Fields) {
      const entry = { id: randomUUID(), projectId, entity, entityId, op: 'update' };
      upsertRows(db, historyEntries, [{ ...entry, changedAt: getPastTime(daysAgo), ...fields }]);
    },
  };
}
