import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';

const COUNT_NAMES = ['createdCount', 'updatedCount', 'unchangedCount'] as const;

export function ChangeFigures({
  counts,
}: {
  counts: Record<(typeof COUNT_NAMES)[number], number>;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <FigureRow
      figures={COUNT_NAMES.map((name) => ({
        label: t(`gis.result.${name}`),
        value: formatNumber(counts[name], 0),
      }))}
    />
  );
}
