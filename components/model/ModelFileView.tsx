import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { EmptyState, ErrorState, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { MAX_MODEL_BYTES, type ModelFormat } from '@/domain/modelFormats';
import { useFormatter } from '@/hooks/useFormatter';
import { useModel } from '@/hooks/useModel';
import type { Model } from '@/services/model/model';

import { ModelViewer } from './ModelViewer';

export function ModelProgress({ message }: { message: string }) {
  return (
    <View role="status" className="flex-1 items-center justify-center gap-4 bg-night px-8">
      <ActivityIndicator aria-hidden size="large" color={colors.white} />
      <Text variant="callout" color="white" className="text-center">
        {message}
      </Text>
    </View>
  );
}

interface ModelFileViewProps {
  path: string;
  format: ModelFormat;
  /** Offered when the viewer cannot decode the file. */
  onShare(): void;
  renderModel?(model: Model): ReactNode;
}

/** A model file on the phone, with its loading, error and cannot-decode states. */
export function ModelFileView({ path, format, onShare, renderModel }: ModelFileViewProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { data: result, error, refetch } = useModel(path, format);

  if (result?.isDecoded) return renderModel?.(result.model) ?? <ModelViewer model={result.model} />;
  if (!result && !error) return <ModelProgress message={t('model.opening')} />;
  return (
    <View className="flex-1 bg-page">
      {result ? (
        <EmptyState
          icon="cube-outline"
          tone="scan"
          title={t('model.cannotShow')}
          message={t(`model.reason.${result.reason}`, { limit: formatBytes(MAX_MODEL_BYTES) })}
          action={{ label: t('model.openElsewhere'), icon: 'share-outline', onPress: onShare }}
        />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </View>
  );
}
