import type { Link } from '@/db/queries/links';
import { getScanSubject } from '@/db/queries/scans';
import { locateOnLine } from '@/domain/geometry/proximity';
import { isLowAccuracy, type RecordedPosition } from '@/domain/position';
import { i18n, resolveLanguage } from '@/i18n';
import { getFormatter } from '@/i18n/format';
import { resolveLink, type ScanContext, type ScanDraft } from '@/services/scans/scanDraft';

const MAX_ROUTE_OFFSET_M = 30;
const MAX_SUBJECT_LENGTH = 100;

type ScanSubject = ReturnType<typeof getScanSubject>;

function findChainage(subject: ScanSubject, { lat, lon, accuracyM }: RecordedPosition) {
  if (subject?.geometry?.type !== 'LineString' || isLowAccuracy(accuracyM)) return null;
  if (lat === null || lon === null) return null;
  const { chainageM, offsetM } = locateOnLine([lon, lat], subject.geometry.coordinates);
  return offsetM <= MAX_ROUTE_OFFSET_M ? chainageM : null;
}

/** A name such as "Lindenallee east, 300 m". Off a route, the time replaces the distance. */
export function suggestScanName(
  { db }: ScanContext,
  { link, position, capturedAt }: Pick<ScanDraft, 'link' | 'position' | 'capturedAt'>,
): string {
  const { formatDateTime, formatLength } = getFormatter(resolveLanguage(i18n.language));
  const subject = getScanSubject(db, link);
  const subjectName = subject?.name.slice(0, MAX_SUBJECT_LENGTH) ?? i18n.t('scan.unnamed');
  const chainageM = findChainage(subject, position);
  const qualifier = chainageM === null ? formatDateTime(capturedAt) : formatLength(chainageM, 0);
  return `${subjectName}, ${qualifier}`;
}

/** The details of a scan that starts now. */
export function createDraftDetails(context: ScanContext, link: Link, position: RecordedPosition) {
  const details = {
    link: resolveLink(context, link),
    capturedAt: new Date().toISOString(),
    position,
  };
  return { ...details, name: suggestScanName(context, details) };
}
