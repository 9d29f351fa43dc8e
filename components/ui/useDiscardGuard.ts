import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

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
  const [isLeavingAllowed, setIsLeavingAllowed] = useState(false);

  const disablePrevention = usePreventRemove(isDirty && !isLeavingAllowed, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    setIsLeavingAllowed(true);
    repeat();
  });

  return function allowLeaving() {
    setIsLeavingAllowed(true);
    disablePrevention();
  };
}
