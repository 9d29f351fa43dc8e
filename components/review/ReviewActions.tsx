import { useMutation } from '@tanstack/react-query';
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
  const { mutate: approveReport } = useMutation({
    mutationFn: async (reportId: string) =>
      writer.update('fieldReport', reportId, { reviewState: 'approved', reviewNote: null }),
    onSuccess: () => showToast(t('review.approved')),
    onError: showErrorToast,
  });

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
          onPress={() => approveReport(report.id)}
          className="flex-1"
        />
      )}
    </View>
  );
}
