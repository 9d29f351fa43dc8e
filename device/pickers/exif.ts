import type { PhotoMetadata } from './types';

type ExifTags = Record<string, unknown>;

const DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const UTC_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}$/;
// The server's range for timestamps. Cameras without a clock write dates such as 0001:01:01.
const MIN_YEAR = 1900;
const MAX_YEAR = 2999;

/** Without an offset tag, the time is read in the phone's time zone. */
function parseCaptureTime(tags: ExifTags): string | null {
  const match = DATE_TIME_PATTERN.exec(String(tags.DateTimeOriginal));
  if (!match) return null;
  const [, year, month, day, time] = match;
  const offset = UTC_OFFSET_PATTERN.exec(String(tags.OffsetTimeOriginal))?.[0] ?? '';
  const date = new Date(`${year}-${month}-${day}T${time}${offset}`);
  const utcYear = date.getUTCFullYear();
  return utcYear >= MIN_YEAR && utcYear <= MAX_YEAR ? date.toISOString() : null;
}

/** iOS gives an unsigned value with a hemisphere; Android gives both a sign and a hemisphere. */
function parseCoordinate(value: unknown, isNegative: boolean, limit: number): number | null {
  if (typeof value !== 'number' || !(Math.abs(value) <= limit)) return null;
  return isNegative ? -Math.abs(value) : value;
}

export function parsePhotoMetadata(tags: ExifTags): PhotoMetadata {
  const capturedAt = parseCaptureTime(tags);
  const lat = parseCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef === 'S', 90);
  const lon = parseCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef === 'W', 180);
  // Android's photo picker zeroes the position that it withholds.
  if (lat === null || lon === null || (lat === 0 && lon === 0)) {
    return { capturedAt, lat: null, lon: null, accuracyM: null };
  }
  // Android passes this rational tag as text, such as "47/10".
  const [numerator, denominator = '1'] = String(tags.GPSHPositioningError).split('/');
  const accuracyM = Number(numerator) / Number(denominator);
  const hasAccuracy = Number.isFinite(accuracyM) && accuracyM > 0;
  return { capturedAt, lat, lon, accuracyM: hasAccuracy ? accuracyM : null };
}
