import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CoverageBar } from '@/components/evidence/CoverageBar';
import { showGapLayer } from '@/components/map/useMapLayers';
import { Button, Divider, ProgressBar, Text } from '@/components/ui';
import { getDocumentedShare } from '@/domain/evidence';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFormatter } from '@/hooks/useFormatter';
import { describeGaps } from '@/i18n/describeGaps';
import type { ProjectEvidence } from '@/services/evaluation/projectEvidence';

import { ChartMessage } from './ChartPanel';

/** The documented share, and the routes that lack the most evidence. */
export function EvidenceSummary({ evidence }: { evidence: ProjectEvidence }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { projectId } = useCurrentProject();
  const { incompleteRoutes } = evidence;
  const unlistedCount = evidence.incompleteRouteCount - incompleteRoutes.length;
  const share = getDocumentedShare(evidence);
  if (share === null) return <ChartMessage message={t('reports.evidence.empty')} />;

  function showGapsOnMap() {
    showGapLayer(projectId);
    router.navigate(`/projects/${projectId}/map`);
  }

  const lengths = t('reports.evidence.lengths', {
    documented: formatter.formatNumber(evidence.documentedM),
    required: formatter.formatLength(evidence.requiredM, 0),
  });
  return (
    <>
      <View accessible className="flex-row items-center gap-3">
        <Text variant="figure">{formatter.formatPercent(share)}</Text>
        <Text variant="caption" color="muted" className="flex-1">
          {lengths}
        </Text>
      </View>
      <ProgressBar height={8} tone="success" percent={share} label={t('reports.evidence.title')} />
      {incompleteRoutes.length > 0 && <Divider className="mt-1.5" />}
      {incompleteRoutes.map((route) => (
        <Pressable
          key={route.id}
          role="button"
          onPress={() => router.navigate(`/projects/${projectId}/map?featureId=${route.id}`)}
          className="min-h-11 justify-center gap-1.5 active:opacity-60"
        >
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="callout" numberOfLines={1} className="shrink">
              {route.name}
            </Text>
            <Text variant="caption" weight="semibold" color="danger">
              {route.gaps.length > 0
                ? describeGaps(route.gaps, formatter)
                : t('reports.evidence.missing', {
                    length: formatter.formatLength(route.requiredM - route.documentedM, 0),
                  })}
            </Text>
          </View>
          <CoverageBar lengthM={route.lengthM} covered={route.covered} gaps={route.gaps} />
        </Pressable>
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="muted">
          {t('reports.evidence.moreRoutes', { count: unlistedCount })}
        </Text>
      )}
      {evidence.gapCount > 0 && (
        <Button
          size="small"
          variant="tinted"
          icon="map-outline"
          className="mt-1.5"
          label={t('reports.evidence.showOnMap')}
          onPress={showGapsOnMap}
        />
      )}
    </>
  );
}
