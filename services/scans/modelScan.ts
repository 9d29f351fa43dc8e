import { getFootprint } from '@/domain/scan/footprint';
import { encodeGlb, GLB_MIME_TYPE } from '@/domain/scan/glb';
import { extractPointCloud } from '@/domain/scan/pointCloud';

import {
  getDraftKey,
  getWorkingDirectory,
  resolveLink,
  type ModelDraft,
  type ScanContext,
} from './scanDraft';

export interface EncodedScan {
  glb: Uint8Array<ArrayBuffer>;
  pointCount: number;
  lengthM: number;
}

/** About 0.2 m² of surface. */
const MIN_POINT_COUNT = 500;

function getCheckpointPath(context: ScanContext): string {
  return `${getWorkingDirectory(context)}/voxels.bin`;
}

/** Stores the voxel records as they are in memory, so that no encoding delays the capture. */
export function writeCheckpoint(context: ScanContext, records: Float32Array): Promise<void> {
  const bytes = new Uint8Array(records.slice().buffer);
  return context.files.writeBytes(getCheckpointPath(context), bytes);
}

export async function readCheckpoint(context: ScanContext): Promise<Float32Array> {
  const path = getCheckpointPath(context);
  if ((await context.files.getSize(path)) === null) return new Float32Array();
  const bytes = await context.files.readBytes(path);
  return new Float32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
}

/** Returns null when too little was captured to be of use. */
export function encodeScan(records: Float32Array): EncodedScan | null {
  const cloud = extractPointCloud(records);
  if (cloud.pointCount < MIN_POINT_COUNT) return null;
  return {
    glb: encodeGlb(cloud),
    pointCount: cloud.pointCount,
    lengthM: Math.round(getFootprint(cloud.positions).lengthM * 100) / 100,
  };
}

/** Returns the scan's id. After a failure the draft and its checkpoint are unchanged. */
export async function saveModelScan(
  context: ScanContext,
  draft: ModelDraft,
  { glb, pointCount, lengthM }: EncodedScan,
): Promise<string> {
  const { projectId, files, fileStore, writer, drafts } = context;
  const path = `${getWorkingDirectory(context)}/model.glb`;
  await files.writeBytes(path, glb);
  const file = await fileStore.adoptFile(projectId, {
    path,
    name: `${draft.name}.glb`,
    mime: GLB_MIME_TYPE,
  });
  const fields = {
    ...resolveLink(context, draft.link),
    ...draft.position,
    capturedAt: draft.capturedAt,
  };

  let scanId: string;
  try {
    scanId = writer.transaction(() => {
      const documentId = writer.createDocument(projectId, file, { folder: 'scans', ...fields });
      const id = writer.create('scan', projectId, {
        ...fields,
        documentId,
        format: 'glb',
        pointCount,
        lengthM,
      });
      for (const measurement of draft.measurements) {
        writer.create('measurement', projectId, { scanId: id, ...measurement });
      }
      drafts.remove(getDraftKey(projectId));
      return id;
    });
  } catch (error) {
    await fileStore.discardFile(file);
    throw error;
  }
  // The scan is saved by now. A checkpoint that stays behind is replaced by the next capture.
  await files.remove(getWorkingDirectory(context)).catch(() => undefined);
  return scanId;
}
