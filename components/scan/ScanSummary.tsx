import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Divider, Icon, SyncStatePill, Text } from '@/components/ui';
import type { ScanDetails } from '@/db/queries/scans';
import { useUpload } from '@/hooks/useFiles';
import { useFormatter } from '@/hooks/useFormatter';
import { useLinkLabel } from '@/hooks/useLinks';
import { useUserServices } from '@/hooks/useServices';
import { useUserName } from '@/hooks/useUserName';
import { getScanName } from '@/services/scans/savedScan';

import { ScanFigures } from './ScanFigures';

/** Who took a saved scan, when and for what, with its figures. Its parent sets the gaps. */
export function ScanSummary({ details }: { details: ScanDetails }) {
  const { scan, cover, documents, syncState } = details;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { uploads } = useUserServices();
  const authorName = useUserName(cover.uploadedBy);
  const linkLabel = useLinkLabel(scan);
  const upload = useUpload(cover.fileRef);

  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-start gap-2">
          <Text role="heading" variant="heading" numberOfLines={2} className="flex-1 pt-0.5">
            {getScanName(details)}
          </Text>
          <SyncStatePill state={syncState} />
        </View>
        <Text variant="caption" color="muted">
          {authorName} · {formatDateTime(scan.capturedAt)}
        </Text>
        {linkLabel && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="link" size={15} color="primary" />
            <Text variant="caption" weight="medium" numberOfLines={2} className="flex-1">
              {linkLabel}
            </Text>
          </View>
        )}
      </View>
      {upload?.state === 'needsWifi' && (
        <Banner
          icon="wifi"
          message={t('scan.detail.needsWifi')}
          action={{
            label: t('scan.detail.sendNow'),
            onPress: () => uploads.allowCellular(cover.fileRef),
          }}
        />
      )}
      <Divider />
      <ScanFigures
        photoCount={scan.format === 'photoset' ? documents.length : null}
        pointCount={scan.pointCount}
        lengthM={scan.lengthM}
        sizeBytes={documents.reduce((sum, document) => sum + document.sizeBytes, 0)}
        position={scan}
      />
    </>
  );
}
