import { getFootprint } from '@/domain/scan/footprint';
import { encodeGlb, GLB_MIME_TYPE } from '@/domain/scan/glb';

import { renderTrenchWalk } from '../fakes/depth/syntheticTrench';
import { fuseFrames } from '../testing/scanFixtures';
import { type Account, createDocument, createRow, type Payload } from './apiClient';

const WALK_LENGTH_M = 5;

/** Fuses a walk along the synthetic trench and saves it. Returns the scan's id. */
export async function createTrenchScan(
  account: Account,
  projectId: string,
  { name, ...fields }: Payload & { name: string },
): Promise<string> {
  const cloud = fuseFrames(renderTrenchWalk(WALK_LENGTH_M));
  const file = { name: `${name}.glb`, mime: GLB_MIME_TYPE, bytes: encodeGlb(cloud) };
  return createRow(account, projectId, 'scan', {
    documentId: await createDocument(account, projectId, file, { folder: 'scans', ...fields }),
    format: 'glb',
    pointCount: cloud.pointCount,
    lengthM: getFootprint(cloud.positions).lengthM,
    ...fields,
  });
}
