import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type ContentColor } from '@/components/ui';
import { useRouteEvidence } from '@/hooks/useEvidence';
import { useFormatter } from '@/hooks/useFormatter';
import { describeGaps, formatStretchList } from '@/i18n/describeGaps';

import { CoverageBar } from './CoverageBar';

const MAX_LISTED_GAP_COUNT = 12;

/** Renders nothing unless `featureId` is a route. `isExpanded` adds each gap's position. */
export function EvidenceStrip({
  featureId,
  isExpanded,
}: {
  featureId: string;
  isExpanded: boolean;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: evidence } = useRouteEvidence(featureId);
  if (!evidence) return null;

  const { gaps, covered, unusableCount } = evidence;
  const isEmpty = gaps.length === 0 && covered.length === 0;
  const gapColor: ContentColor = gaps.length > 0 ? 'danger' : 'success';
  return (
    <View accessible className="gap-1.5 pt-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted">
          {t('evidence.title')}
        </Text>
        <Text variant="caption" weight="semibold" color={isEmpty ? 'muted' : gapColor} tabular>
          {isEmpty ? t('evidence.none') : describeGaps(gaps, formatter)}
        </Text>
      </View>
      <CoverageBar lengthM={evidence.lengthM} covered={covered} gaps={gaps} />
      {isExpanded && gaps.length > 1 && (
        <Text variant="caption" color="danger">
          {formatStretchList(gaps, MAX_LISTED_GAP_COUNT, formatter)}
        </Text>
      )}
      {unusableCount > 0 && (isExpanded || covered.length === 0) && (
        <Text variant="caption" color="muted">
          {t('evidence.unusable', { count: unusableCount })}
        </Text>
      )}
    </View>
  );
}
