import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OverlayState {
  /** The mounted ConfirmHosts; only the last one shows the dialog. */
  hostIds: string[];
  confirmation: (ConfirmOptions & { resolve(isConfirmed: boolean): void }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ hostIds: [], confirmation: null }));

export function resolveConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useOverlayStore.getState();
  useOverlayStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

/** Resolves to false if the user cancels or another confirmation replaces this one. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useOverlayStore.setState({ confirmation: { ...options, resolve } });
  });
}

/** Returns the function that unregisters the host. */
export function registerHost(hostId: string): () => void {
  useOverlayStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => {
    useOverlayStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    if (useOverlayStore.getState().hostIds.length === 0) resolveConfirmation(false);
  };
}
