import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '@/components/ui';
import type { LocationFix } from '@/device/location/types';
import { getDistanceToGeometryM, locateOnLine } from '@/domain/geometry/proximity';
import type { Position } from '@/domain/geometry/types';
import { isLowAccuracy, ON_SITE_DISTANCE_M } from '@/domain/position';
import type { ReportSubject } from '@/domain/report';
import { useFormatter } from '@/hooks/useFormatter';
import type { LivePosition } from '@/hooks/usePosition';
import { useFeatureGeometry } from '@/hooks/useReportSubjects';

type SubjectFeature = ReportSubject['feature'];

function FixRow({ fix, feature }: { fix: LocationFix; feature: SubjectFeature }) {
  const { t } = useTranslation();
  const { formatQuantity, formatCompactLength } = useFormatter();
  const { data: geometry } = useFeatureGeometry(feature?.id);
  const accuracy = fix.accuracyM === null ? null : formatQuantity(Math.ceil(fix.accuracyM), 'm');

  function describeLocation(): string | undefined {
    if (!feature || !geometry) return undefined;
    const position: Position = [fix.lon, fix.lat];
    const distanceM = getDistanceToGeometryM(position, geometry);
    if (distanceM > ON_SITE_DISTANCE_M) {
      const distance = formatCompactLength(distanceM);
      return t('report.position.away', { distance, name: feature.name });
    }
    if (geometry.type !== 'LineString') return t('report.position.nearSubject');
    const { chainageM } = locateOnLine(position, geometry.coordinates);
    return t('report.position.alongRoute', { distance: formatQuantity(chainageM, 'm') });
  }

  if (accuracy && isLowAccuracy(fix.accuracyM)) {
    return (
      <ListRow
        flush
        icon="warning"
        tone="warning"
        title={t('report.position.inaccurate', { accuracy })}
        subtitle={t('report.position.inaccurateHint')}
      />
    );
  }
  return (
    <ListRow
      flush
      icon="location"
      tone="success"
      title={
        accuracy
          ? t('report.position.recordedWithAccuracy', { accuracy })
          : t('report.position.recorded')
      }
      subtitle={describeLocation()}
    />
  );
}

export function PositionRow(props: { position: LivePosition; feature: SubjectFeature }) {
  const { t } = useTranslation();
  const { status, fix, permission } = props.position;
  if (status === 'fixed') return fix && <FixRow fix={fix} feature={props.feature} />;
  return (
    <ListRow
      flush
      icon="location-outline"
      tone="neutral"
      title={t(`report.position.${status}`)}
      subtitle={t(`report.position.${status}Hint`)}
      action={
        status === 'denied' && (
          <Button
            size="small"
            variant="tinted"
            label={t('report.position.allow')}
            onPress={permission.request}
          />
        )
      }
    />
  );
}
