import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { ConfirmHost } from './ConfirmHost';
import { resolveConfirmation, useOverlayStore } from './overlayStore';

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
      <ConfirmHost>{children}</ConfirmHost>
    </Modal>
  );
}
