import Ionicons from '@expo/vector-icons/Ionicons';
import { useStore } from 'zustand';

import { fontFamilies } from '@/constants/theme';
import { usePreviewInsets } from '@/dev/fakes/browserSafeArea';
import { previewStore } from '@/dev/fakes/previewStore';

const NETWORK_ICONS = { wifi: 'wifi', cellular: 'cellular', none: 'airplane' } as const;

/** The status bar and home indicator, drawn over the app like the system's. */
export function SystemBars() {
  const insets = usePreviewInsets();
  const network = useStore(previewStore, (settings) => settings.network);
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" style={{ height: insets.top, fontFamily: fontFamilies.semibold }}>
        <span className="status-bar-clock" />
        <Ionicons name={NETWORK_ICONS[network]} size={17} color="white" />
        <Ionicons name="battery-full" size={23} color="white" />
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
    </div>
  );
}
