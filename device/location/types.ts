import type { PermissionAdapter, Unsubscribe } from '../common';

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** Time of the measurement, in milliseconds since the epoch. The first fix can be old. */
  timestamp: number;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Needs the permission. `onError` reports, for example, that location services are off. */
  watchPosition(onFix: (fix: LocationFix) => void, onError: (error: Error) => void): Unsubscribe;
}
