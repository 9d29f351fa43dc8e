import { useTranslation } from 'react-i18next';

import { ListPlaceholder } from '@/components/navigation/ListPlaceholder';
import { Screen, SectionTitle } from '@/components/ui';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDocuments } from '@/hooks/useDocuments';
import { useLinkLabel, useLinkTargets } from '@/hooks/useLinks';

import { AddFilesHeader } from './AddFilesHeader';
import { DocumentList } from './DocumentList';
import { NoFilesState } from './NoFilesState';
import { useAddFiles } from './useAddFiles';

/** The files of a feature or task. A file added here is linked to it. */
export function LinkedFilesScreen({ featureId, taskId }: { featureId?: string; taskId?: string }) {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const paddingBottom = useBottomPadding();
  const query = useDocuments(projectId, taskId ? { taskId } : { featureId });
  const link = { featureId: featureId ?? null, taskId: taskId ?? null };
  const linkLabel = useLinkLabel(link);
  const { data: targets } = useLinkTargets(link);
  const adding = useAddFiles({ projectId, taskId, featureId: featureId ?? targets?.feature?.id });

  return (
    <Screen>
      <AddFilesHeader title={t('documents.linkedTitle')} adding={adding} />
      <DocumentList
        entries={query.items}
        paddingBottom={paddingBottom}
        header={linkLabel ? <SectionTitle title={linkLabel} /> : undefined}
        emptyState={
          <ListPlaceholder query={query}>
            <NoFilesState adding={adding} />
          </ListPlaceholder>
        }
        onEndReached={query.loadMore}
      />
    </Screen>
  );
}
