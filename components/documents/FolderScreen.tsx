import { useTranslation } from 'react-i18next';

import { ListPlaceholder } from '@/components/navigation/ListPlaceholder';
import { ListSection, Screen, SwitchRow } from '@/components/ui';
import type { Folder } from '@/domain/entities';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDocuments } from '@/hooks/useDocuments';
import { useUserServices } from '@/hooks/useServices';

import { AddFilesHeader } from './AddFilesHeader';
import { DocumentList } from './DocumentList';
import { DocumentSearch } from './DocumentSearch';
import { NoFilesState } from './NoFilesState';
import { PhotoDayGrid } from './PhotoDayGrid';
import { useAddFiles } from './useAddFiles';

function KeepPlansOffline() {
  const { t } = useTranslation();
  const { project } = useCurrentProject();
  const { downloads } = useUserServices();
  return (
    <ListSection className="pb-4">
      <SwitchRow
        icon="cloud-offline-outline"
        title={t('documents.offline.keepPlans')}
        subtitle={t('documents.offline.keepPlansDescription')}
        value={project.keepsPlansOffline}
        onValueChange={(isPinned) => downloads.setPlansPinned(project.id, isPinned)}
      />
    </ListSection>
  );
}

export function FolderScreen({ folder }: { folder: Folder }) {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const paddingBottom = useBottomPadding();
  const query = useDocuments(projectId, { folder });
  const adding = useAddFiles({ projectId, folder });
  const List = folder === 'photos' ? PhotoDayGrid : DocumentList;

  return (
    <Screen>
      <AddFilesHeader title={t(`common.folder.${folder}`)} adding={adding} />
      <DocumentSearch folder={folder} paddingBottom={paddingBottom}>
        <List
          entries={query.items}
          paddingBottom={paddingBottom}
          header={folder === 'plans' ? <KeepPlansOffline /> : undefined}
          emptyState={
            <ListPlaceholder query={query}>
              <NoFilesState adding={adding} />
            </ListPlaceholder>
          }
          onEndReached={query.loadMore}
        />
      </DocumentSearch>
    </Screen>
  );
}
