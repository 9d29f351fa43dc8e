import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ProgressBar, Text } from '@/components/ui';
import { useUpload } from '@/hooks/useFiles';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserServices } from '@/hooks/useServices';
import type { StoredFile } from '@/services/files/fileStore';

export function PlanUploadCard({ file }: { file: StoredFile }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { uploads } = useUserServices();
  const upload = useUpload(file.fileId);
  const sentBytes = upload?.sentBytes ?? 0;
  const needsWifi = upload?.state === 'needsWifi';
  const size = formatBytes(file.sizeBytes);

  return (
    <Card className="gap-3 p-4">
      <View>
        <Text weight="semibold" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="muted" tabular>
          {needsWifi
            ? t('gis.upload.needsWifi', { size })
            : t('gis.upload.sending', { sent: formatBytes(sentBytes), size })}
        </Text>
      </View>
      <ProgressBar percent={(100 * sentBytes) / file.sizeBytes} label={file.name} />
      <View className="flex-row gap-2.5">
        <Button
          size="small"
          variant="neutral"
          className="grow"
          label={t('common.cancel')}
          onPress={() => uploads.cancel(file.fileId)}
        />
        {needsWifi && (
          <Button
            size="small"
            variant="tinted"
            className="grow"
            label={t('gis.upload.sendNow')}
            onPress={() => uploads.allowCellular(file.fileId)}
          />
        )}
      </View>
    </Card>
  );
}
