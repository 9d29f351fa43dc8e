import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { RecordedPosition } from '@/domain/position';
import { useFormatter } from '@/hooks/useFormatter';

const COORDINATE_DIGITS = 5;

interface PhotoCaptionProps {
  photo: RecordedPosition & { capturedAt: string | null };
  authorName?: string;
}

/** White text, for a dark background. */
export function PhotoCaption({ photo, authorName }: PhotoCaptionProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatLength } = useFormatter();
  const { capturedAt, lat, lon, accuracyM } = photo;

  function formatPosition(): string {
    if (lat === null || lon === null) return t('report.photos.noPosition');
    const coordinates = `${lat.toFixed(COORDINATE_DIGITS)}, ${lon.toFixed(COORDINATE_DIGITS)}`;
    return accuracyM === null ? coordinates : `${coordinates} · ±${formatLength(accuracyM, 0)}`;
  }

  return (
    <View className="shrink grow items-center">
      {authorName ? (
        <Text variant="callout" weight="semibold" color="white" numberOfLines={1}>
          {authorName}
        </Text>
      ) : null}
      <Text variant="caption" color="white" className="text-center">
        {capturedAt ? formatDateTime(capturedAt) : t('report.photos.noTime')}
      </Text>
      <Text selectable variant="caption" color="white" tabular className="text-center opacity-80">
        {formatPosition()}
      </Text>
    </View>
  );
}
