import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { showErrorToast } from '@/components/ui';
import type { LocationFix } from '@/device/location/types';
import { usePosition } from '@/hooks/usePosition';

export type MyLocation = ReturnType<typeof useMyLocation>;

const NOTICE_DURATION_MS = 5000;

/** The phone's position for the map. The permission is requested when the user first needs it. */
export function useMyLocation(isEnabled: boolean) {
  const { fix, status, permission } = usePosition({ isEnabled });
  const pendingCallback = useRef<((fix: LocationFix) => void) | null>(null);
  const [requestCount, setRequestCount] = useState(0);
  const hasFix = fix !== null;

  const runPendingCallback = useEffectEvent(() => {
    if (fix) pendingCallback.current?.(fix);
    pendingCallback.current = null;
  });
  useEffect(() => {
    if (!hasFix || requestCount === 0) return;
    runPendingCallback();
    const timer = setTimeout(() => setRequestCount(0), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasFix, requestCount]);

  return {
    fix,
    status,
    isDenied: permission.state === 'denied' || permission.state === 'blocked',
    /** True from a request until shortly after its fix arrived. */
    isRequested: requestCount > 0,
    /** Calls `onFix` once, as soon as there is a position. */
    requestFix(onFix: (fix: LocationFix) => void) {
      pendingCallback.current = onFix;
      setRequestCount((count) => count + 1);
      if (permission.state === 'undetermined') permission.request().catch(showErrorToast);
    },
  };
}
