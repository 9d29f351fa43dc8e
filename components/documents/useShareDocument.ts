import { showErrorToast } from '@/components/ui';
import type { Document } from '@/db/types';
import { useDevice } from '@/hooks/useServices';

/** Returns a function that opens the share sheet for the document's file at `path`. */
export function useShareDocument({ name, mime }: Document) {
  const { sharing } = useDevice();
  return (path: string): void => {
    sharing.shareFile({ path, name, mime }).catch(showErrorToast);
  };
}
