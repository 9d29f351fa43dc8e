import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';
import { FOLDERS, type Folder } from '@/domain/entities';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFormatter } from '@/hooks/useFormatter';

import { FOLDER_STYLES } from './appearance';

/** `counts` is undefined while loading, and leaves out empty folders. */
export function FolderTiles({ counts }: { counts?: { folder: Folder; count: number }[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { projectId } = useCurrentProject();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {FOLDERS.map((folder) => {
        const count = counts?.find((row) => row.folder === folder)?.count ?? 0;
        return (
          <Card
            key={folder}
            onPress={() => router.navigate(`/projects/${projectId}/folders/${folder}`)}
            className="min-h-16 grow basis-[40%] flex-row items-center gap-2.5 p-3"
          >
            <IconTile {...FOLDER_STYLES[folder]} />
            <View className="flex-1">
              <Text weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
                {t(`common.folder.${folder}`)}
              </Text>
              <Text variant="caption" color="muted" tabular numberOfLines={1} adjustsFontSizeToFit>
                {counts ? t('documents.fileCount', { count, number: formatNumber(count) }) : ' '}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}
