import { createStore } from 'zustand/vanilla';

import { findReportSubject } from '@/db/queries/reportSubjects';
import type { RecordedPosition } from '@/domain/position';
import type { ReportSubject, ReportTarget, ReportValues } from '@/domain/report';

import type { UserServices } from '../createUserServices';
import { storePhoto, type PhotoSource, type StoredPhoto } from '../photos/storePhoto';
import { getReportDraftKey, type ReportDraft } from './reportDrafts';
import { saveReport } from './saveReport';

// Each draft write is a durable commit, which is too slow for every keystroke.
const TYPING_DELAY_MS = 300;

type DraftServices = Pick<UserServices, 'db' | 'writer' | 'drafts' | 'fileStore'>;

interface DraftState extends Pick<ReportDraft, 'changes' | 'photos'> {
  /** Photos that are still being stored; saving now would leave them out. */
  pendingPhotoCount: number;
  /** Set while the stored draft is behind the form, for example on a full disk. */
  writeError: unknown;
}

export function hasDraftContent({ changes, photos }: DraftState): boolean {
  return photos.length > 0 || Object.keys(changes).length > 0;
}

/** One open report form. Keeps its text and photos in a draft until it is saved or discarded. */
export class DraftSession {
  /** A photo may still be arriving after its form was closed. */
  private static readonly storingSessions = new Set<DraftSession>();

  readonly state;
  readonly isRestored: boolean;
  private readonly key: string;
  private writeTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  /** Null if the subject is gone and no draft remembers it. */
  static open(services: DraftServices, projectId: string, target: ReportTarget) {
    const key = getReportDraftKey(projectId, target);
    // Two sessions of one draft would overwrite each other's text and photos.
    const storingSession = [...DraftSession.storingSessions].find(
      (session) => session.services.db === services.db && session.key === key && !session.isClosed,
    );
    if (storingSession) return storingSession;

    const draft = services.drafts.get<ReportDraft>(key);
    const subject = findReportSubject(services.db, projectId, target) ?? draft?.subject;
    return subject ? new DraftSession(services, projectId, target, subject, draft) : null;
  }

  private constructor(
    private readonly services: DraftServices,
    private readonly projectId: string,
    private readonly target: ReportTarget,
    readonly subject: ReportSubject,
    draft: ReportDraft | null,
  ) {
    this.key = getReportDraftKey(projectId, target);
    this.isRestored = draft !== null;
    this.state = createStore<DraftState>(() => ({
      changes: draft?.changes ?? {},
      photos: draft?.photos ?? [],
      pendingPhotoCount: 0,
      writeError: null,
    }));
  }

  setChanges(changes: ReportDraft['changes']): void {
    this.state.setState({ changes });
    clearTimeout(this.writeTimer);
    this.writeTimer = setTimeout(() => this.writeDraft(), TYPING_DELAY_MS);
  }

  /** Writes a delayed change now, because the app may be about to be killed. */
  flush(): void {
    if (this.writeTimer !== undefined) this.writeDraft();
  }

  async addPhoto(source: PhotoSource): Promise<void> {
    this.changePendingPhotoCount(1);
    try {
      const photo = await storePhoto(this.services.fileStore, this.projectId, source);
      this.state.setState(({ photos }) => ({ photos: [...photos, photo] }));
      this.writeDraft();
    } finally {
      this.changePendingPhotoCount(-1);
    }
  }

  async removePhoto(photo: StoredPhoto): Promise<void> {
    this.state.setState(({ photos }) => ({ photos: photos.filter((other) => other !== photo) }));
    this.writeDraft();
    // The stored draft must never refer to a deleted file.
    if (!this.state.getState().writeError) await this.services.fileStore.discardFile(photo.file);
  }

  /** Files the report once; a repeated call does nothing. */
  submit(values: ReportValues, position: RecordedPosition): void {
    if (this.isClosed) return;
    const { projectId, subject, key: draftKey } = this;
    const { photos } = this.state.getState();
    saveReport(this.services, { projectId, subject, values, position, photos, draftKey });
    this.isClosed = true;
  }

  async discard(): Promise<void> {
    if (this.isClosed) return;
    this.services.drafts.remove(this.key);
    this.isClosed = true;
    const { photos } = this.state.getState();
    await Promise.all(photos.map(({ file }) => this.services.fileStore.discardFile(file)));
  }

  /** Whether leaving the form now leaves a draft behind. */
  hasOpenDraft(): boolean {
    return !this.isClosed && hasDraftContent(this.state.getState());
  }

  private changePendingPhotoCount(difference: number): void {
    const pendingPhotoCount = this.state.getState().pendingPhotoCount + difference;
    if (pendingPhotoCount > 0) DraftSession.storingSessions.add(this);
    else DraftSession.storingSessions.delete(this);
    this.state.setState({ pendingPhotoCount });
  }

  private writeDraft(): void {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    if (this.isClosed) return;

    const { target, subject } = this;
    const { changes, photos } = this.state.getState();
    const updatedAt = new Date().toISOString();
    const draft: ReportDraft = { target, subject, changes, photos, updatedAt };
    try {
      if (this.hasOpenDraft()) this.services.drafts.set(this.key, draft, this.projectId);
      else this.services.drafts.remove(this.key);
      this.state.setState({ writeError: null });
    } catch (writeError) {
      this.state.setState({ writeError });
    }
  }
}
