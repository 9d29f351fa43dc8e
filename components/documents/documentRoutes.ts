import { router } from 'expo-router';

import type { DocumentEntry } from '@/db/queries/documents';

export function openDocument({ document, scanId }: DocumentEntry): void {
  const path = scanId ? `scans/${scanId}` : `files/${document.id}`;
  router.navigate(`/projects/${document.projectId}/${path}`);
}
