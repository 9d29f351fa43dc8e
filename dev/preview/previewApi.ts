import { flushDatabases } from '@/dev/fakes/browserDatabase';
import { previewStore, updatePreviewSettings } from '@/dev/fakes/previewStore';

export function installPreviewApi(): void {
  window.trenchlinePreview = {
    set: updatePreviewSettings,
    get: previewStore.getState,
    flush: flushDatabases,
  };
}
