import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, showErrorToast, showToast } from '@/components/ui';
import type { FieldReport } from '@/db/types';
import { useUserServices } from '@/hooks/useServices';

interface ReviewActionsProps {
  report: FieldReport;
  /** The screen opens ReturnSheet, because a list row can be recycled while the reason is typed. */
  onReturn(report: FieldReport): void;
}

export function ReviewActions({ report, onReturn }: ReviewActionsProps) {
  const { t } = useTranslation();
  const { writer } = useUserServices();

  /** Returns whether the review was saved. */
  function saveReview(review: Pick<FieldReport, 'reviewState' | 'reviewNote'>): boolean {
    try {
      writer.update('fieldReport', report.id, review);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  /** Offers Undo, because the next report moves under the finger and a double tap approves it. */
  function approveReport(): void {
    const { reviewState, reviewNote } = report;
    if (!saveReview({ reviewState: 'approved', reviewNote: null })) return;
    showToast(t('review.approved'), {
      label: t('common.undo'),
      onPress: () => saveReview({ reviewState, reviewNote }),
    });
  }

  return (
    <View className="flex-row gap-2 pt-0.5">
      {report.reviewState !== 'returned' && (
        <Button
          size="small"
          variant="neutral"
          label={t('review.return')}
          onPress={() => onReturn(report)}
          className="flex-1"
        />
      )}
      {report.reviewState !== 'approved' && (
        <Button
          size="small"
          variant="tinted"
          icon="checkmark"
          label={t('review.approve')}
          onPress={approveReport}
          className="flex-1"
        />
      )}
    </View>
  );
}
