import type { Folder } from '../entities';
import { getModelFormat } from '../modelFormats';
import { getExtension } from './fileName';

export type FileKind = 'image' | 'pdf' | 'model' | 'drawing' | 'gis' | 'table' | 'archive' | 'text';

const KINDS_BY_EXTENSION = new Map<string, FileKind>([
  ['dxf', 'drawing'],
  ['dwg', 'drawing'],
  ['geojson', 'gis'],
  ['gpkg', 'gis'],
  ['kml', 'gis'],
  ['kmz', 'gis'],
  ['gpx', 'gis'],
  ['xls', 'table'],
  ['xlsx', 'table'],
  ['ods', 'table'],
  ['csv', 'table'],
  ['tsv', 'table'],
  ['zip', 'archive'],
]);

/** DXF and DWG also have `image/` MIME types, but no image decoder reads them. */
export function isRasterImage(mime: string): boolean {
  return /^image\/(jpeg|png|hei[cf]|webp|tiff)$/.test(mime);
}

export function getFileKind(file: { name: string; mime: string }): FileKind {
  if (isRasterImage(file.mime)) return 'image';
  if (file.mime === 'application/pdf') return 'pdf';
  if (getModelFormat(file)) return 'model';
  return KINDS_BY_EXTENSION.get(getExtension(file.name)) ?? 'text';
}

export function getDefaultFolder(file: { name: string; mime: string }): Folder {
  const kind = getFileKind(file);
  if (kind === 'image') return 'photos';
  return kind === 'model' ? 'scans' : 'plans';
}
