import { create } from 'zustand';

import type { ImportForm } from './importOptions';

interface ImportDraft {
  layerIds?: number[];
  form?: ImportForm;
}

/** By import id. The choices outlast a change of step, of coordinate system and of screen. */
const useDraftStore = create<Record<string, ImportDraft>>(() => ({}));

export function useDraftLayerIds(importId: string): number[] | undefined {
  return useDraftStore((drafts) => drafts[importId]?.layerIds);
}

export function getDraftForm(importId: string): ImportForm | undefined {
  return useDraftStore.getState()[importId]?.form;
}

export function updateImportDraft(importId: string, changes: ImportDraft): void {
  useDraftStore.setState((drafts) => ({ [importId]: { ...drafts[importId], ...changes } }));
}
