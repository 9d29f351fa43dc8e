import { useTranslation } from 'react-i18next';

import { FigureRow, type Figure } from '@/components/ui';
import { isLowAccuracy, type RecordedPosition } from '@/domain/position';
import { useFormatter } from '@/hooks/useFormatter';

interface ScanFiguresProps {
  sizeBytes: number;
  position: RecordedPosition;
  photoCount?: number | null;
  pointCount?: number | null;
  lengthM?: number | null;
}

export function ScanFigures(props: ScanFiguresProps) {
  const { sizeBytes, position, photoCount, pointCount, lengthM } = props;
  const { t } = useTranslation();
  const { formatBytes, formatLength, formatNumber } = useFormatter();

  function formatPosition({ lat, accuracyM }: RecordedPosition): string {
    if (lat === null) return t('scan.noPosition');
    return accuracyM === null ? t('scan.hasPosition') : `±${formatLength(accuracyM, 0)}`;
  }

  const figures: Figure[] = [];
  if (photoCount) figures.push({ label: t('scan.photos'), value: formatNumber(photoCount) });
  if (pointCount) figures.push({ label: t('scan.points'), value: formatNumber(pointCount) });
  if (lengthM) figures.push({ label: t('scan.length'), value: formatLength(lengthM) });
  figures.push(
    { label: t('scan.size'), value: formatBytes(sizeBytes) },
    {
      label: t('scan.position'),
      value: formatPosition(position),
      color: isLowAccuracy(position.accuracyM) ? 'warning' : 'ink',
    },
  );
  return <FigureRow figures={figures} />;
}
