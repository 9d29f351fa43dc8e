/** The number of leading bytes that `matchesSignature` needs. */
export const HEADER_BYTES = 1024;

const IMAGE = /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP|II[*+]\0|MM\0[*+]|[^]{4}ftyp(he[iv]|m[is]f1))/;
const ZIP = /^PK(\x03\x04|\x05\x06|\x07\x08)/;
const COMPOUND_FILE = /^\xd0\xcf\x11\xe0/;
/** UTF-16 with a byte order mark, or any encoding without NUL. */
const TEXT = /^(\xff\xfe|\xfe\xff|[^\0]*$)/;

/** Mirrors server/trenchline/files/file_types.py, and is never stricter than it. */
const SIGNATURES = [
  { extensions: ['jpg', 'jpeg', 'png', 'heic', 'heif', 'webp', 'tif', 'tiff'], patterns: [IMAGE] },
  { extensions: ['pdf'], patterns: [/%PDF-/] },
  { extensions: ['glb'], patterns: [/^glTF/] },
  { extensions: ['ply'], patterns: [/^ply/] },
  { extensions: ['zip', 'usdz', 'kmz', 'odt', 'ods', 'odp'], patterns: [ZIP] },
  { extensions: ['docx', 'xlsx', 'pptx', 'ppt'], patterns: [ZIP, COMPOUND_FILE] },
  { extensions: ['doc', 'xls'], patterns: [ZIP, COMPOUND_FILE, TEXT] },
  { extensions: ['rtf', 'txt', 'csv', 'tsv', 'json', 'geojson', 'kml', 'gpx'], patterns: [TEXT] },
  { extensions: ['dxf'], patterns: [TEXT, /^AutoCAD Binary DXF/] },
  { extensions: ['dwg'], patterns: [/^AC[12]/] },
  { extensions: ['gpkg'], patterns: [/^SQLite format 3\0/] },
];

/** An extension without a known signature passes; the server checks it. */
export function matchesSignature(extension: string, header: Uint8Array): boolean {
  const text = String.fromCharCode(...header);
  const signature = SIGNATURES.find(({ extensions }) => extensions.includes(extension));
  return signature?.patterns.some((pattern) => pattern.test(text)) ?? true;
}
