import type { LocationFix } from '@/device/location/types';
import { measureGeometry } from '@/domain/geometry/geodesy';
import type { GeometryProblem } from '@/domain/geometry/validation';
import {
  MAX_FIX_ACCURACY_M,
  buildGeometry,
  isAccurateFix,
  type Drawing,
} from '@/domain/map/drawing';
import { i18n } from '@/i18n';
import type { Formatter } from '@/i18n/format';

export interface DrawingHint {
  text: string;
  color: 'muted' | 'warning' | 'danger';
}

/** The live length or area. An invalid outline has no meaningful area. */
export function getDrawingFigure(
  drawing: Drawing,
  problem: GeometryProblem | null,
  { formatLength, formatArea }: Formatter,
): string {
  if (drawing.kind === 'object') {
    return i18n.t(drawing.featureId ? 'map.feature.position' : 'map.drawing.newObject');
  }
  if (problem && problem !== 'too_few_points') return '–';
  const geometry = problem ? null : buildGeometry(drawing);
  const measures = geometry && measureGeometry(geometry);
  return drawing.kind === 'route'
    ? formatLength(measures?.lengthM ?? 0, 1)
    : formatArea(measures?.areaM2 ?? 0);
}

export function getDrawingSummary({ kind, vertices }: Drawing): string {
  const name = vertices.findLast((vertex) => vertex.featureName)?.featureName;
  return [
    kind !== 'object' && i18n.t('map.drawing.pointCount', { count: vertices.length }),
    name && i18n.t('map.drawing.joinedTo', { name }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function getWalkingHint(fix: LocationFix | null, { formatLength }: Formatter): DrawingHint {
  if (!fix) return { text: i18n.t('map.drawing.walkingWaiting'), color: 'warning' };
  if (isAccurateFix(fix.accuracyM)) {
    const accuracy = formatLength(fix.accuracyM, 0);
    return { text: i18n.t('map.drawing.walking', { accuracy }), color: 'muted' };
  }
  const limit = formatLength(MAX_FIX_ACCURACY_M);
  return { text: i18n.t('map.drawing.walkingInaccurate', { limit }), color: 'warning' };
}

/** What to do next, or why Finish is disabled. */
export function getDrawingHint(
  { kind, vertices, selectedIndex, featureId }: Drawing,
  problem: GeometryProblem | null,
): DrawingHint | null {
  const createHint = (text: string): DrawingHint => ({ text, color: 'muted' });
  if (kind === 'object') {
    return createHint(i18n.t(problem ? 'map.drawing.objectHint' : 'map.drawing.objectMoveHint'));
  }
  if (selectedIndex !== null) return createHint(i18n.t('map.drawing.selectedHint'));
  if (vertices.length === 0) return createHint(i18n.t('map.drawing.startHint'));
  if (problem === 'too_few_points') {
    return { text: i18n.t(`map.drawing.tooFewPoints.${kind}`), color: 'warning' };
  }
  if (problem) return { text: i18n.t(`map.drawing.problem.${problem}`), color: 'danger' };
  return featureId ? createHint(i18n.t('map.drawing.editHint')) : null;
}
