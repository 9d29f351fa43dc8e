import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Card, Screen, SectionTitle, StackHeader } from '@/components/ui';
import type { ScanDetails } from '@/db/queries/scans';

import { ScanMenu } from './ScanMenu';
import { ScanSummary } from './ScanSummary';
import { SeriesGrid } from './SeriesGrid';

export function SeriesGallery({ details }: { details: ScanDetails }) {
  const { t } = useTranslation();
  const { documents } = details;
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Screen>
      <StackHeader title={t('scan.series.title')} actions={<ScanMenu details={details} />} />
      <SeriesGrid
        photos={documents}
        getKey={(document) => document.id}
        renderPhoto={(document) => <PhotoThumbnail document={document} />}
        onPress={setOpenIndex}
        header={
          <>
            <Card className="gap-3 p-4">
              <ScanSummary details={details} />
            </Card>
            <SectionTitle title={t('scan.photos')} />
          </>
        }
      />
      {openIndex !== null && (
        <PhotoViewer
          photos={documents}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Screen>
  );
}
