import * as Location from 'expo-location';

import { toPermissionState } from '../permissions';
import type { LocationAdapter } from './types';

// distanceInterval 0 keeps fixes coming while the user stands still, so they stay fresh.
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // A failed watch is retried, and the dialog would return with every attempt.
  mayShowUserSettingsDialog: false,
};

export const phoneLocation: LocationAdapter = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  watchPosition(onFix, onError) {
    const subscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp }) => {
        // iOS marks invalid coordinates with a negative accuracy.
        if (coords.accuracy !== null && coords.accuracy < 0) return;
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp,
        });
      },
      (reason) => onError(new Error(reason)),
    ).catch(onError);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
