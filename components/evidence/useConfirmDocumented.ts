import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui';
import { computeCoverage, listChainages, sumStretches } from '@/domain/evidence';
import type { RecordedPosition } from '@/domain/position';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserServices } from '@/hooks/useServices';
import { formatStretchList } from '@/i18n/describeGaps';
import { findRouteEvidence } from '@/services/evaluation/routeEvidence';

const MAX_LISTED_GAP_COUNT = 3;

/**
 * Returns a function that resolves to whether a feature may be marked documented. It asks only if
 * the feature is a route that would have gaps, counting `unsavedPhotos` as evidence.
 */
export function useConfirmDocumented() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { db } = useUserServices();
  const { project } = useCurrentProject();

  return async (featureId: string, unsavedPhotos: RecordedPosition[] = []): Promise<boolean> => {
    const route = findRouteEvidence(db, project, featureId);
    if (!route || route.status === 'documented') return true;
    const { gaps } = computeCoverage(
      { ...route, status: 'documented' },
      [...route.chainagesM, ...listChainages(route.line, unsavedPhotos)],
      project.evidenceIntervalM,
    );
    if (gaps.length === 0) return true;
    return confirmAction({
      title: t('evidence.confirm.title', { count: gaps.length }),
      message: t('evidence.confirm.message', {
        length: formatter.formatLength(sumStretches(gaps), 0),
        stretches: formatStretchList(gaps, MAX_LISTED_GAP_COUNT, formatter),
      }),
      confirmLabel: t('evidence.confirm.confirm'),
    });
  };
}
