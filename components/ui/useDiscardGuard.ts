import { usePreventRemove } from 'expo-router';
import { useRef } from 'react';

import { i18n } from '@/i18n';

import { confirmAction } from './overlayStore';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.discardChanges.title'),
    message: i18n.t('common.discardChanges.message'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.discardChanges.keepEditing'),
    destructive: true,
  });
}

/**
 * Asks before the screen is removed while `isDirty`. Call the returned `allowLeaving` before
 * navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void) {
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ repeat }) => {
    if (!isLeavingAllowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    repeat();
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
