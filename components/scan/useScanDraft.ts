import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/components/ui';
import { writeCheckpoint } from '@/services/scans/modelScan';
import {
  discardDraft,
  getDraftKey,
  type ScanContext,
  type ScanDraft,
} from '@/services/scans/scanDraft';

/** File operations of one scope run in order, so a late checkpoint cannot outlive a discard. */
export const DRAFT_FILE_SCOPE = { id: 'scanDraftFiles' };

/** The project's unsaved scan. It stays in memory when storing it fails. */
export function useScanDraft(context: ScanContext) {
  const key = getDraftKey(context.projectId);
  const [draft, setDraft] = useState(() => context.drafts.get<ScanDraft>(key));

  const checkpoint = useMutation({
    scope: DRAFT_FILE_SCOPE,
    gcTime: 0,
    mutationFn: (records: Float32Array) => writeCheckpoint(context, records),
    onError: (error) => showErrorToast(error),
  });
  const discard = useMutation({
    scope: DRAFT_FILE_SCOPE,
    mutationFn: (discardedDraft: ScanDraft) => discardDraft(context, discardedDraft),
    onError: (error) => showErrorToast(error),
  });

  return {
    draft,
    storeCheckpoint: checkpoint.mutate,
    storeDraft(nextDraft: ScanDraft) {
      setDraft(nextDraft);
      try {
        context.drafts.set(key, nextDraft, context.projectId);
      } catch (error) {
        showErrorToast(error);
      }
    },
    discardDraft() {
      if (draft) discard.mutate(draft);
      setDraft(null);
    },
    /** For a draft that saving has already removed from storage. */
    clearDraft: () => setDraft(null),
  };
}
