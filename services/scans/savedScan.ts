import type { Link } from '@/db/queries/links';
import type { ScanDetails } from '@/db/queries/scans';

import { getPhotoName } from './photoSeries';
import type { ScanContext } from './scanDraft';

const SCAN_FILE_EXTENSION = /\.(glb|usdz|jpe?g)$/i;

/** A scan's name is that of its document, without the extension. */
export function getScanName({ cover }: ScanDetails): string {
  return cover.name.replace(SCAN_FILE_EXTENSION, '');
}

/** `original` is the scan as it was when the form opened. */
export function updateScanDetails(
  { writer }: Pick<ScanContext, 'writer'>,
  original: ScanDetails,
  { name, link }: { name: string; link: Link },
): void {
  const { scan, documents } = original;
  writer.transaction(() => {
    writer.update('scan', scan.id, link, scan);
    documents.forEach((document, index) => {
      const documentName =
        scan.format === 'photoset' ? getPhotoName(name, index) : `${name}.${scan.format}`;
      writer.update('document', document.id, { ...link, name: documentName }, document);
    });
  });
}
