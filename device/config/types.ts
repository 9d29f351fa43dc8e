export interface DeviceConfig {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}
