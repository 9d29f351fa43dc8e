import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type {
  HapticsAdapter,
  IdAdapter,
  KeepAwakeAdapter,
  LocaleAdapter,
  SystemSettingsAdapter,
} from './types';

/** Haptics and the screen lock are conveniences; their failure must not interrupt the user. */
function ignoreFailure(operation: Promise<unknown>): void {
  operation.catch(() => {});
}

export const phoneIds: IdAdapter = { createUuid: () => randomUUID() };

export const phoneLocale: LocaleAdapter = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export const phoneSystemSettings: SystemSettingsAdapter = { open: () => Linking.openSettings() };

export const phoneHaptics: HapticsAdapter = {
  notifySelection: () => ignoreFailure(Haptics.selectionAsync()),
  notifySuccess: () =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  notifyError: () =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};

export const phoneKeepAwake: KeepAwakeAdapter = {
  activate() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag);
    ignoreFailure(activation);
    return () => ignoreFailure(activation.then(() => deactivateKeepAwake(tag)));
  },
};
