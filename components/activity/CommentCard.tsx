import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';
import type { Comment } from '@/db/types';
import { useFormatter } from '@/hooks/useFormatter';

import { AuthorLine } from './AuthorLine';

export function CommentCard({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  return (
    <Card className="gap-2.5 p-3.5">
      <AuthorLine
        userId={comment.authorId}
        captionParts={[
          formatDayAndTime(comment.createdAt),
          comment.version === 0 && t('task.comment.unsent'),
        ]}
      />
      <Text selectable variant="callout">
        {comment.body}
      </Text>
    </Card>
  );
}
