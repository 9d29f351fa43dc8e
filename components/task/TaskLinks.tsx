import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FILE_ICONS, FOLDER_STYLES } from '@/components/documents/appearance';
import { openDocument } from '@/components/documents/documentRoutes';
import { getFeatureIcon, getFeatureTypeName } from '@/components/map/featureAppearance';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { ListRow, ListSection } from '@/components/ui';
import { statusTones } from '@/constants/statusTones';
import type { TaskDetails } from '@/db/queries/taskDetails';
import type { Feature } from '@/db/types';
import { getFileKind, isRasterImage } from '@/domain/documents/fileKind';
import { useFormatter } from '@/hooks/useFormatter';

export function FeatureLink({ feature }: { feature: Feature }) {
  const { formatArea, formatLength } = useFormatter();
  const { id, projectId, lengthM, areaM2 } = feature;
  const size = areaM2 ? formatArea(areaM2) : lengthM && formatLength(lengthM);
  return (
    <ListSection>
      <ListRow
        icon={getFeatureIcon(feature)}
        tone={statusTones[feature.status]}
        title={feature.name}
        subtitle={[getFeatureTypeName(feature), size].filter(Boolean).join(' · ')}
        onPress={() => router.dismissTo(`/projects/${projectId}/map?featureId=${id}`)}
      />
    </ListSection>
  );
}

function AttachmentRow({ document, scanId }: TaskDetails['attachments'][number]) {
  const { formatBytes, formatShortDate } = useFormatter();
  return (
    <ListRow
      icon={FILE_ICONS[getFileKind(document)]}
      tone={FOLDER_STYLES[document.folder].tone}
      leading={
        isRasterImage(document.mime) ? (
          <View className="h-10 w-10 overflow-hidden rounded-control">
            <PhotoThumbnail document={document} />
          </View>
        ) : undefined
      }
      title={document.name}
      subtitle={`${formatShortDate(document.createdAt)} · ${formatBytes(document.sizeBytes)}`}
      onPress={() => openDocument({ document, scanId })}
    />
  );
}

export function Attachments({ details }: { details: TaskDetails }) {
  const { t } = useTranslation();
  const { task, attachments, attachmentCount } = details;
  if (attachmentCount === 0) return null;
  return (
    <ListSection title={t('task.attachments')} className="pt-1">
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.document.id} {...attachment} />
      ))}
      {attachmentCount > attachments.length && (
        <ListRow
          icon="folder-outline"
          title={t('task.allAttachments', { count: attachmentCount })}
          onPress={() => router.navigate(`/projects/${task.projectId}/files?taskId=${task.id}`)}
        />
      )}
    </ListSection>
  );
}
