import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { PermissionState } from '@/device/common';

import { useDevice } from './useServices';

export interface DevicePermission {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  /** Shows the system prompt, or the system settings once the prompt is blocked. */
  request(): Promise<void>;
}

/** With `shouldPrompt`, a permission that was never asked for is requested at once. */
export function useDevicePermission(
  name: 'camera' | 'location',
  { shouldPrompt = false } = {},
): DevicePermission {
  const device = useDevice();
  const queryClient = useQueryClient();
  const queryKey = ['devicePermission', name];
  const { data: state, refetch } = useQuery({
    queryKey,
    queryFn: () => device[name].getPermission(),
    staleTime: 0,
  });

  async function request(): Promise<void> {
    if (state === 'blocked') await device.systemSettings.open();
    else queryClient.setQueryData(queryKey, await device[name].requestPermission());
  }

  const prompt = useEffectEvent(() => request().catch(device.crashReporter.captureError));
  useEffect(() => {
    if (shouldPrompt && state === 'undetermined') void prompt();
  }, [shouldPrompt, state]);

  // The user may have changed the permission in the system settings.
  useEffect(
    () =>
      device.appState.subscribe((isActive) => {
        if (isActive) void refetch();
      }),
    [device, refetch],
  );

  return { state, request };
}
