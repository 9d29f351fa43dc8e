import Constants from 'expo-constants';

import type { DeviceConfig } from './types';

const DEVELOPMENT_API_PORT = 8000;

/** `metroHostUri` is set only while Metro serves the bundle; the API then runs on the same host. */
export function resolveApiUrl(configuredUrl?: string, metroHostUri?: string): string {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (metroHostUri) return `http://${metroHostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

export function readPhoneConfig(): DeviceConfig {
  return {
    apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
