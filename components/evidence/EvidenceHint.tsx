import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import {
  computeCoverage,
  findNearestStretch,
  isRouteBuilt,
  listChainages,
  locateEvidence,
} from '@/domain/evidence';
import type { RecordedPosition } from '@/domain/position';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useRouteEvidence } from '@/hooks/useEvidence';
import { useFormatter } from '@/hooks/useFormatter';
import { formatStretch } from '@/i18n/describeGaps';

interface EvidenceHintProps {
  featureId: string | undefined;
  /** The report's photos, which count before it is saved. */
  photos: RecordedPosition[];
  position: RecordedPosition | null;
}

/** Names the nearest gap, or a position without evidence, while the trench is still open. */
export function EvidenceHint({ featureId, photos, position }: EvidenceHintProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { evidenceIntervalM } = useCurrentProject().project;
  const { data: route } = useRouteEvidence(featureId);
  if (!route || isRouteBuilt(route.status)) return null;

  const chainagesM = [...route.chainagesM, ...listChainages(route.line, photos)];
  const { covered, gaps } = computeCoverage(route, chainagesM, evidenceIntervalM);
  const currentM = position && locateEvidence(route.line, position);
  const gap = findNearestStretch(gaps, currentM ?? 0);
  if (gap) {
    return (
      <Banner
        icon="camera"
        title={t('evidence.hint.gapTitle', { stretch: formatStretch(gap, formatter) })}
        message={t('evidence.hint.gap', { count: gaps.length })}
      />
    );
  }
  if (
    currentM === null ||
    covered.some(({ startM, endM }) => startM <= currentM && currentM <= endM)
  ) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="camera"
      title={t('evidence.hint.hereTitle')}
      message={t('evidence.hint.here', { interval: formatter.formatLength(evidenceIntervalM) })}
    />
  );
}
