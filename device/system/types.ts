import type { ComponentType, PropsWithChildren } from 'react';

import type { Unsubscribe } from '../common';

export interface AppStateAdapter {
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface IdAdapter {
  createUuid(): string;
}

export interface LocaleAdapter {
  /** BCP 47 tags in the user's order of preference, such as `['de-DE', 'en-GB']`. */
  getLanguageTags(): string[];
  /** IANA name, such as `Europe/Berlin`. */
  getTimeZone(): string;
}

export interface SystemSettingsAdapter {
  /** Opens this app's page in the system settings. */
  open(): Promise<void>;
}

export interface HapticsAdapter {
  notifySelection(): void;
  notifySuccess(): void;
  notifyError(): void;
}

export interface KeepAwakeAdapter {
  /** Keeps the screen on until the returned function is called. */
  activate(): Unsubscribe;
}

export interface SafeAreaAdapter {
  /** Supplies the insets that react-native-safe-area-context's hooks return. */
  Provider: ComponentType<PropsWithChildren>;
}
