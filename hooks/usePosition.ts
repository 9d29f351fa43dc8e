import { useEffect, useState } from 'react';

import type { LocationFix } from '@/device/location/types';
import { getRemainingFreshnessMs } from '@/domain/position';

import { useDevicePermission, type DevicePermission } from './useDevicePermission';
import { useDevice } from './useServices';

const WATCH_RETRY_DELAY_MS = 10_000;

export interface LivePosition {
  /** `unavailable`: the permission is granted, but location services are off or failing. */
  status: 'denied' | 'searching' | 'unavailable' | 'fixed';
  /** Null unless a fresh fix exists. */
  fix: LocationFix | null;
  permission: DevicePermission;
}

/** Watches the position while mounted and enabled. */
export function usePosition({ shouldPrompt = false, isEnabled = true } = {}): LivePosition {
  const { location } = useDevice();
  const permission = useDevicePermission('location', { shouldPrompt });
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isGranted = permission.state === 'granted';

  useEffect(() => {
    if (!isGranted || !isEnabled) return;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function handleFix(newFix: LocationFix): void {
      clearTimeout(retryTimer);
      setHasFailed(false);
      if (getRemainingFreshnessMs(newFix) > 0) setFix(newFix);
    }

    function handleError(): void {
      setHasFailed(true);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => {
        stopWatching();
        stopWatching = location.watchPosition(handleFix, handleError);
      }, WATCH_RETRY_DELAY_MS);
    }

    let stopWatching = location.watchPosition(handleFix, handleError);
    return () => {
      clearTimeout(retryTimer);
      stopWatching();
    };
  }, [location, isGranted, isEnabled]);

  useEffect(() => {
    if (!fix) return;
    const timer = setTimeout(() => setFix(null), getRemainingFreshnessMs(fix));
    return () => clearTimeout(timer);
  }, [fix]);

  if (permission.state && !isGranted) return { status: 'denied', fix: null, permission };
  if (fix) return { status: 'fixed', fix, permission };
  return { status: hasFailed ? 'unavailable' : 'searching', fix: null, permission };
}
