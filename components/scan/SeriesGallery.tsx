import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Screen, SectionHeading, StackHeader } from '@/components/ui';
import type { ScanDetails } from '@/db/queries/scans';
import type { Document } from '@/db/types';
import { useThumbnailUri } from '@/hooks/useFiles';

import { PhotoGrid } from './PhotoGrid';
import { ScanMenu } from './ScanMenu';
import { ScanSummary } from './ScanSummary';

function SeriesThumbnail({ document }: { document: Document }) {
  const uri = useThumbnailUri(document);
  return <Image source={uri} recyclingKey={document.id} style={StyleSheet.absoluteFill} />;
}

export function SeriesGallery({ details }: { details: ScanDetails }) {
  const { t } = useTranslation();
  const { scan, documents } = details;
  return (
    <Screen>
      <StackHeader title={t('scan.series.title')} actions={<ScanMenu details={details} />} />
      <PhotoGrid
        photos={documents}
        getKey={(document) => document.id}
        renderPhoto={(document) => <SeriesThumbnail document={document} />}
        onPress={(index) =>
          router.push(`/projects/${scan.projectId}/files/${documents[index]?.id}`)
        }
        header={
          <>
            <Card className="gap-3 p-4">
              <ScanSummary details={details} />
            </Card>
            <SectionHeading title={t('scan.photos')} />
          </>
        }
      />
    </Screen>
  );
}
