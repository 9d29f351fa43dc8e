import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/navigation/PendingScreen';
import { goBack, showErrorToast } from '@/components/ui';
import type { ScanDetails } from '@/db/queries/scans';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useScanDetails } from '@/hooks/useScans';
import { useDevice, useUserServices } from '@/hooks/useServices';

import { DarkScreen } from './DarkScreen';
import { SavedModelView } from './SavedModelView';
import { ScanMenu } from './ScanMenu';
import { ScanNotice } from './ScanNotice';
import { ScanSummary } from './ScanSummary';
import { SeriesGallery } from './SeriesGallery';

function SavedModel({ details }: { details: ScanDetails }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { downloads } = useUserServices();
  const { cover } = details;
  const share = useMutation({
    async mutationFn() {
      const path = await downloads.downloadFile(cover);
      await sharing.shareFile({ path, name: cover.name, mime: cover.mime });
    },
    onError: (error) => showErrorToast(error),
  });

  return (
    <DarkScreen
      title={t('scan.title')}
      actions={<ScanMenu details={details} onShare={share.mutate} />}
      panel={<ScanSummary details={details} />}
    >
      <SavedModelView details={details} onShare={share.mutate} />
    </DarkScreen>
  );
}

export function SavedScanScreen({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const query = useScanDetails(projectId, scanId);
  const isFirstSync = useIsFirstSync();
  const details = query.data;

  if (details?.scan.format === 'photoset') return <SeriesGallery details={details} />;
  if (details) return <SavedModel details={details} />;
  if (details === undefined || isFirstSync) {
    return <PendingScreen title={t('scan.title')} query={query} />;
  }
  return (
    <ScanNotice
      icon="cube-outline"
      tone="neutral"
      title={t('scan.detail.missingTitle')}
      message={t('scan.detail.missingMessage')}
      primaryAction={{ label: t('common.ok'), variant: 'tinted', onPress: goBack }}
    />
  );
}
