import { useTranslation } from 'react-i18next';

import { Icon, Pill } from '@/components/ui';
import type { DocumentTransfer } from '@/hooks/useDocumentTransfer';
import { useFormatter } from '@/hooks/useFormatter';

export const TRANSFER_STYLES = {
  failed: { icon: 'alert-circle', tone: 'danger' },
  needsWifi: { icon: 'wifi', tone: 'warning' },
  waiting: { icon: 'phone-portrait-outline', tone: 'warning' },
  sending: { icon: 'arrow-up', tone: 'warning' },
  arriving: { icon: 'time-outline', tone: 'neutral' },
  downloading: { icon: 'arrow-down', tone: 'primary' },
  local: { icon: 'checkmark-circle', tone: 'success' },
  remote: { icon: 'cloud-download-outline', tone: 'neutral' },
} as const;

/** A file at rest gets an icon, and one in transfer a pill. */
export function TransferIndicator({ transfer }: { transfer: DocumentTransfer }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { state, progress } = transfer;
  if (state === null) return null;
  const style = TRANSFER_STYLES[state];
  if (state === 'sending' || state === 'downloading') {
    return <Pill label={formatPercent(Math.floor(progress * 100))} {...style} />;
  }
  if (state === 'local' || state === 'remote' || state === 'arriving') {
    return (
      <>
        <Icon name={style.icon} color={style.tone} />
        <Icon name="ellipsis-vertical" size={18} color="muted" />
      </>
    );
  }
  return <Pill label={t(`documents.transfer.${state}`)} {...style} />;
}
