import { useTranslation } from 'react-i18next';

import { ListRow, ListSection } from '@/components/ui';
import type { ReportTarget } from '@/domain/report';
import { useFormatter } from '@/hooks/useFormatter';
import type { ReportDraft } from '@/services/reports/reportDrafts';

interface DraftSectionProps {
  drafts: ReportDraft[];
  onOpen(target: ReportTarget): void;
}

export function DraftSection({ drafts, onOpen }: DraftSectionProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();

  function describeDraft({ subject, photos, updatedAt }: ReportDraft): string {
    const parts = [
      subject.taskId && subject.feature?.name,
      photos.length > 0 && t('camera.photoCount', { count: photos.length }),
    ];
    return [parts.filter(Boolean).join(' · '), formatDayAndTime(updatedAt)].join('\n').trim();
  }

  if (drafts.length === 0) return null;
  return (
    <ListSection title={t('report.chooser.drafts')}>
      {drafts.map((draft) => (
        <ListRow
          key={JSON.stringify(draft.target)}
          icon="create-outline"
          tone="warning"
          title={draft.subject.name}
          subtitle={describeDraft(draft)}
          onPress={() => onOpen(draft.target)}
        />
      ))}
    </ListSection>
  );
}
