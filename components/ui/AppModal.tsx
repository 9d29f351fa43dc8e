import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmHost } from './ConfirmHost';
import { resolveConfirmation, useOverlayStore } from './overlayStore';
import { ToastHost } from './Toasts';

interface AppModalProps {
  /** The accessible name. */
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A transparent full-screen modal, open while mounted, in which `confirmAction` works. */
export function AppModal({ label, onClose, children }: AppModalProps) {
  function handleRequestClose() {
    if (useOverlayStore.getState().confirmation) resolveConfirmation(false);
    else onClose();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={handleRequestClose}
    >
      {/* On Android a modal is a window of its own, above the root's gestures and toasts. */}
      <GestureHandlerRootView>
        <ConfirmHost>{children}</ConfirmHost>
        {Platform.OS === 'android' && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}
