import type { Link } from '@/db/queries/links';
import type { ScanDetails } from '@/db/queries/scans';
import type { Document } from '@/db/types';
import { splitFileName } from '@/domain/documents/fileName';
import type { Folder } from '@/domain/entities';

import { updateScanDetails } from '../scans/savedScan';
import type { Writer } from '../writes/writer';

/** A document as it was when its form opened, with the scan that it stands for. */
export interface EditedDocument {
  document: Document;
  scan: ScanDetails | null;
}

export interface DocumentValues {
  /** The name without its extension, which cannot be changed. */
  stem: string;
  tags: string[];
  folder: Folder;
  link: Link;
}

export function updateDocument(
  writer: Writer,
  { document, scan }: EditedDocument,
  { stem, tags, folder, link }: DocumentValues,
): void {
  if (scan) {
    writer.transaction(() => {
      updateScanDetails({ writer }, scan, { name: stem, link });
      writer.update('document', document.id, { tags }, document);
    });
    return;
  }
  const name = stem + splitFileName(document.name).suffix;
  writer.update('document', document.id, { name, tags, folder, ...link }, document);
}
