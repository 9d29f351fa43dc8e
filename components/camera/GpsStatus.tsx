import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { isLowAccuracy } from '@/domain/position';
import { useFormatter } from '@/hooks/useFormatter';
import type { LivePosition } from '@/hooks/usePosition';

export function GpsStatus({ position }: { position: LivePosition }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { status, fix } = position;

  if (!fix) {
    const label = t(status === 'searching' ? 'camera.gps.searching' : 'camera.gps.off');
    return <Pill icon="location-outline" label={label} />;
  }
  if (fix.accuracyM === null)
    return <Pill tone="success" icon="location" label={t('camera.gps.on')} />;

  const accuracy = formatQuantity(Math.ceil(fix.accuracyM), 'm');
  return isLowAccuracy(fix.accuracyM) ? (
    <Pill tone="warning" icon="warning" label={t('camera.gps.weak', { accuracy })} />
  ) : (
    <Pill tone="success" icon="location" label={t('camera.gps.good', { accuracy })} />
  );
}
