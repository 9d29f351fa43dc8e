import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, ErrorState, IconTile, ProgressBar, Text } from '@/components/ui';
import type { Document } from '@/db/types';
import { requiresWifi } from '@/domain/transfers';
import { useLocalFile } from '@/hooks/useFiles';
import { useFormatter } from '@/hooks/useFormatter';
import { useNetworkType } from '@/hooks/useNetworkType';
import { useUserServices } from '@/hooks/useServices';

interface DownloadGateProps {
  document: Document;
  /** Rendered once the file is on the phone. */
  children(path: string): ReactNode;
}

/** Downloads a document's file on demand. A large file on mobile data waits for a tap. */
export function DownloadGate({ document, children }: DownloadGateProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { downloads } = useUserServices();
  const networkType = useNetworkType();
  const { isUploaded, sizeBytes } = document;
  const isNetworkSuitable =
    networkType === 'wifi' || (networkType === 'cellular' && !requiresWifi(sizeBytes));
  const file = useLocalFile(document, { autoDownload: isUploaded && isNetworkSuitable });
  const size = formatBytes(sizeBytes);
  const scheduledMessageKey = requiresWifi(sizeBytes)
    ? 'download.scheduledForWifi'
    : 'download.scheduled';

  function renderState() {
    if (file.isDownloading) {
      return (
        <View className="grow items-center justify-center gap-4 px-10">
          <IconTile icon="cloud-download-outline" size={72} />
          <View className="self-stretch">
            <ProgressBar height={8} percent={file.progress * 100} label={t('download.progress')} />
          </View>
          <Text variant="callout" color="muted" tabular>
            {t('download.received', { received: formatBytes(file.progress * sizeBytes), size })}
          </Text>
          <Button size="small" variant="neutral" label={t('common.cancel')} onPress={file.cancel} />
        </View>
      );
    }
    if (networkType === 'none') {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone={file.isPinned ? 'primary' : 'neutral'}
          title={t('download.missingTitle')}
          message={t(file.isPinned ? scheduledMessageKey : 'download.offline', { size })}
          action={
            file.isPinned
              ? undefined
              : {
                  label: t('download.schedule'),
                  icon: 'cloud-download-outline',
                  onPress: () => downloads.setPinned(document, true),
                }
          }
        />
      );
    }
    if (!isUploaded) {
      return (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={t('download.pendingTitle')}
          message={t('download.pending')}
        />
      );
    }
    if (file.error) return <ErrorState error={file.error} onRetry={file.download} />;
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('download.missingTitle')}
        message={t(networkType === 'cellular' ? 'download.cellular' : 'download.available')}
        action={{ label: t('download.start', { size }), onPress: file.download }}
      />
    );
  }

  if (file.path) return children(file.path);
  return <View className="flex-1 bg-page">{file.isLoading ? null : renderState()}</View>;
}
