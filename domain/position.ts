const MAX_FIX_AGE_MS = 30_000;
const MAX_GOOD_ACCURACY_M = 50;
/** A position farther than this from a feature was not recorded at that feature. */
export const ON_SITE_DISTANCE_M = 30;

/** The position columns of a report, document or scan. */
export interface RecordedPosition {
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
}

interface Fix extends RecordedPosition {
  timestamp: number;
}

/** Zero or less once the fix is too old to say where the user is. */
export function getRemainingFreshnessMs(fix: Pick<Fix, 'timestamp'>, now = Date.now()): number {
  return MAX_FIX_AGE_MS - Math.abs(now - fix.timestamp);
}

/** An old fix yields no position, because a wrong position is worse evidence than none. */
export function toRecordedPosition(fix: Fix | null, now = Date.now()): RecordedPosition {
  if (!fix || getRemainingFreshnessMs(fix, now) <= 0) {
    return { lat: null, lon: null, accuracyM: null };
  }
  return { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM };
}

export function isLowAccuracy(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > MAX_GOOD_ACCURACY_M;
}
