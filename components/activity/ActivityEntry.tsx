import type { ReactNode } from 'react';

import type { ActivityItem } from '@/db/queries/activity';
import type { ReportDetails } from '@/db/queries/fieldReports';

import { CommentCard } from './CommentCard';
import { HistoryRow } from './HistoryRow';

interface ActivityEntryProps {
  item: ActivityItem;
  renderReport(details: ReportDetails): ReactNode;
}

export function ActivityEntry({ item, renderReport }: ActivityEntryProps) {
  switch (item.kind) {
    case 'report':
      return renderReport(item.details);
    case 'comment':
      return <CommentCard comment={item.comment} />;
    case 'change': {
      const { userId, changes } = item.entry;
      return <HistoryRow userId={userId} occurredAt={item.occurredAt} changes={changes} />;
    }
    case 'creation':
      return <HistoryRow userId={item.userId} occurredAt={item.occurredAt} />;
  }
}
