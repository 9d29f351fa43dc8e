import { confirmAction } from '@/components/ui';
import { exceedsRouteLength, type ReportSubject, type ReportValues } from '@/domain/report';
import { i18n } from '@/i18n';
import type { Formatter } from '@/i18n/format';

/** Resolves to true at once unless the built length exceeds the route's by more than 5%. */
export async function confirmBuiltLength(
  subject: ReportSubject,
  { builtLengthM }: ReportValues,
  { formatLength }: Formatter,
): Promise<boolean> {
  const routeLengthM = subject.feature?.lengthM ?? null;
  if (builtLengthM === null || routeLengthM === null) return true;
  if (!exceedsRouteLength(builtLengthM, routeLengthM)) return true;
  return confirmAction({
    title: i18n.t('report.confirmLength.title'),
    message: i18n.t('report.confirmLength.message', {
      builtLength: formatLength(builtLengthM),
      routeLength: formatLength(routeLengthM),
    }),
    confirmLabel: i18n.t('report.confirmLength.confirm'),
    cancelLabel: i18n.t('report.confirmLength.cancel'),
  });
}

export function confirmMarkDone(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('report.confirmDone.title'),
    message: i18n.t('report.confirmDone.message'),
    confirmLabel: i18n.t('report.confirmDone.confirm'),
    cancelLabel: i18n.t('report.confirmDone.cancel'),
  });
}

export function confirmDiscardDraft(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('report.draft.discardTitle'),
    message: i18n.t('report.draft.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    destructive: true,
  });
}
