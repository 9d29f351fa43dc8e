import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useDevice } from '@/hooks/useServices';

export function PdfPreview({ path, onShare }: { path: string; onShare(): void }) {
  const { t } = useTranslation();
  const { pdf, files } = useDevice();
  const bottom = useBottomPadding();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="document-lock-outline"
        tone="warning"
        title={t('documents.preview.pdfFailedTitle')}
        message={t('documents.preview.pdfFailed')}
        action={{ label: t('model.openElsewhere'), icon: 'share-outline', onPress: onShare }}
      />
    );
  }
  return (
    <View className="flex-1 items-center justify-center bg-border">
      <pdf.View
        uri={files.getUri(path)}
        style={StyleSheet.absoluteFill}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={() => setHasFailed(true)}
      />
      {pageCount === null && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.muted} />
      )}
      {pageCount !== null && pageCount > 1 && (
        <View
          pointerEvents="none"
          className="absolute rounded-full bg-ink px-3.5 py-1.5"
          style={{ bottom }}
        >
          <Text variant="caption" weight="semibold" color="white" tabular>
            {t('documents.preview.page', { number: pageNumber, total: pageCount })}
          </Text>
        </View>
      )}
    </View>
  );
}
