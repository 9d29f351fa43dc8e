import { useEffect, useEffectEvent, useState } from 'react';

import type { LocationFix } from '@/device/location/types';
import { useDevice } from '@/hooks/useServices';

/** While recording, passes each new `fix` to `onFix` and keeps the screen, and so the GPS, on. */
export function useWalkRecording(fix: LocationFix | null, onFix: (fix: LocationFix) => void) {
  const { keepAwake } = useDevice();
  const [isRecording, setIsRecording] = useState(false);
  const recordFix = useEffectEvent(onFix);

  useEffect(() => {
    if (isRecording && fix) recordFix(fix);
  }, [isRecording, fix]);
  useEffect(() => (isRecording ? keepAwake.activate() : undefined), [isRecording, keepAwake]);

  return { isRecording, setIsRecording };
}
