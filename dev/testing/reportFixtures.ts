import type { FilesAdapter } from '@/device/files/types';
import { getDestination } from '@/domain/geometry/geodesy';
import type { Position } from '@/domain/geometry/types';
import type { UserServices } from '@/services/createUserServices';
import type { PhotoSource } from '@/services/photos/storePhoto';
import type { CreatePayload } from '@/services/writes/payloads';

import { createJpegBytes } from './jpegBytes';

export const ROUTE_START: Position = [9.6, 52.6];

const EAST = 90;
const ROUTE_LENGTH_M = 100;

/** A task on its own route of 100 m, which runs east from `start`. */
export function createRouteTask(
  { writer }: UserServices,
  projectId: string,
  { start = ROUTE_START, ...task }: Partial<CreatePayload<'task'>> & { start?: Position } = {},
) {
  const featureId = writer.create('feature', projectId, {
    kind: 'route',
    name: 'Lindenallee',
    lengthM: ROUTE_LENGTH_M,
    geometry: {
      type: 'LineString',
      coordinates: [start, getDestination(start, EAST, ROUTE_LENGTH_M)],
    },
  });
  const workPackageId = writer.create('workPackage', projectId, { name: 'Civil works' });
  const taskId = writer.create('task', projectId, {
    workPackageId,
    featureId,
    title: 'Lay duct',
    ...task,
  });
  return { taskId, featureId };
}

/** A library photo without EXIF data, unless `overrides` supplies some. */
export async function createPhotoSource(
  files: FilesAdapter,
  overrides: Partial<PhotoSource> = {},
): Promise<PhotoSource> {
  const name = overrides.name ?? 'trench.jpg';
  await files.writeBytes(`library/${name}`, createJpegBytes(name));
  return {
    uri: files.getUri(`library/${name}`),
    name,
    mime: 'image/jpeg',
    sizeBytes: name.length,
    capturedAt: null,
    lat: null,
    lon: null,
    accuracyM: null,
    ...overrides,
  };
}
