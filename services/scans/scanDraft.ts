import { getLinkTargets, type Link } from '@/db/queries/links';
import type { FilesAdapter } from '@/device/files/types';
import type { RecordedPosition } from '@/domain/position';
import type { ScanMeasurement } from '@/domain/scan/measurement';
import type { UserServices } from '@/services/createUserServices';
import type { StoredPhoto } from '@/services/photos/storePhoto';

export interface ScanContext extends Pick<UserServices, 'db' | 'drafts' | 'fileStore' | 'writer'> {
  projectId: string;
  files: FilesAdapter;
}

interface DraftDetails {
  name: string;
  link: Link;
  capturedAt: string;
  position: RecordedPosition;
}

/** Its voxels are in the project's checkpoint file. */
export interface ModelDraft extends DraftDetails {
  kind: 'model';
  measurements: ScanMeasurement[];
}

export interface SeriesDraft extends DraftDetails {
  kind: 'series';
  photos: StoredPhoto[];
}

/** A scan that is not saved yet. A project has at most one, and it survives a restart. */
export type ScanDraft = ModelDraft | SeriesDraft;

export function getDraftKey(projectId: string): string {
  return `scan:${projectId}`;
}

export function getWorkingDirectory({ fileStore, projectId }: ScanContext): string {
  return `${fileStore.getProjectDirectory(projectId)}/scan-draft`;
}

export async function discardDraft(context: ScanContext, draft: ScanDraft): Promise<void> {
  context.drafts.remove(getDraftKey(context.projectId));
  if (draft.kind === 'model') {
    await context.files.remove(getWorkingDirectory(context));
  } else {
    await Promise.all(draft.photos.map(({ file }) => context.fileStore.discardFile(file)));
  }
}

/** Adds a task's feature, and drops a target that was deleted while the draft was open. */
export function resolveLink({ db }: Pick<ScanContext, 'db'>, link: Link): Link {
  const { feature, task } = getLinkTargets(db, link);
  return { featureId: feature?.id ?? null, taskId: task?.id ?? null };
}
