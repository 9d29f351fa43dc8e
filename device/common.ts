export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionState>;
  /** Shows the system prompt if the platform still allows it. */
  requestPermission(): Promise<PermissionState>;
}
