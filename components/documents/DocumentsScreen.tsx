import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListPlaceholder } from '@/components/navigation/ListPlaceholder';
import { useTabBarInset } from '@/components/navigation/tabBarMetrics';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Button, IconButton, Screen, SectionTitle, Text } from '@/components/ui';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDocumentOverview } from '@/hooks/useDocuments';

import { AddFilesSheets, AddingNotice } from './AddFilesSheets';
import { DocumentList } from './DocumentList';
import { DocumentSearch } from './DocumentSearch';
import { FolderTiles } from './FolderTiles';
import { useAddFiles } from './useAddFiles';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const paddingBottom = useTabBarInset();
  const overview = useDocumentOverview(projectId);
  const adding = useAddFiles({ projectId });
  const recent = overview.data?.recent ?? [];

  return (
    <Screen>
      <TabHeader
        title={t('documents.title')}
        actions={
          adding.isAllowed && (
            <IconButton
              icon="cloud-upload-outline"
              label={t('documents.add.title')}
              disabled={adding.isPending}
              onPress={adding.open}
            />
          )
        }
      />
      <AddingNotice adding={adding} />
      <DocumentSearch paddingBottom={paddingBottom}>
        <DocumentList
          entries={recent}
          paddingBottom={paddingBottom}
          header={
            <>
              <View className="pb-5">
                <FolderTiles counts={overview.data?.counts} />
              </View>
              {recent.length > 0 && <SectionTitle title={t('documents.recent')} />}
            </>
          }
          emptyState={
            <ListPlaceholder query={overview}>
              <View className="items-center gap-3 px-4">
                <Text variant="callout" color="muted" className="text-center">
                  {t(adding.isAllowed ? 'documents.empty.recent' : 'documents.empty.readOnly')}
                </Text>
                {adding.isAllowed && (
                  <Button
                    size="small"
                    icon="add"
                    label={t('documents.add.first')}
                    onPress={adding.open}
                  />
                )}
              </View>
            </ListPlaceholder>
          }
        />
      </DocumentSearch>
      <AddFilesSheets adding={adding} />
    </Screen>
  );
}
