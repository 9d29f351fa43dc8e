import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DownloadGate } from '@/components/files/DownloadGate';
import { ModelFileView } from '@/components/model/ModelFileView';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { PhotoPager } from '@/components/photos/PhotoPager';
import { DarkScreen } from '@/components/scan/DarkScreen';
import { SavedScanScreen } from '@/components/scan/SavedScanScreen';
import { EmptyState, goBack, IconButton, NoticeScreen, Screen, StackHeader } from '@/components/ui';
import type { Document } from '@/db/types';
import { getFileKind, isRasterImage } from '@/domain/documents/fileKind';
import { getExtension, splitFileName } from '@/domain/documents/fileName';
import { getModelFormat, type ModelFormat } from '@/domain/modelFormats';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDocument } from '@/hooks/useDocuments';
import { useLocalFile } from '@/hooks/useFiles';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';

import { FILE_ICONS, FOLDER_STYLES } from './appearance';
import { DocumentMenuButton } from './DocumentMenu';
import { PdfPreview } from './PdfPreview';
import { useShareDocument } from './useShareDocument';

function HeaderActions({ document, dark }: { document: Document; dark?: boolean }) {
  const { t } = useTranslation();
  const { path } = useLocalFile(document);
  const shareDocument = useShareDocument(document);
  return (
    <>
      <IconButton
        variant="plain"
        color={dark ? 'white' : 'ink'}
        icon="share-outline"
        label={t('common.share')}
        disabled={!path}
        onPress={() => path && shareDocument(path)}
      />
      <DocumentMenuButton dark={dark} document={document} onDeleted={goBack} />
    </>
  );
}

function ModelScreen({ document, format }: { document: Document; format: ModelFormat }) {
  const paddingBottom = useBottomPadding();
  const shareDocument = useShareDocument(document);
  return (
    <DarkScreen
      hasTwoActions
      title={document.name}
      actions={<HeaderActions dark document={document} />}
    >
      <View className="flex-1" style={{ paddingBottom }}>
        <DownloadGate document={document}>
          {(path) => (
            <ModelFileView path={path} format={format} onShare={() => shareDocument(path)} />
          )}
        </DownloadGate>
      </View>
    </DarkScreen>
  );
}

function FileScreen({ document }: { document: Document }) {
  const { t } = useTranslation();
  const shareDocument = useShareDocument(document);
  const kind = getFileKind(document);
  const extension = getExtension(document.name).toUpperCase();

  function renderFile(path: string) {
    const shareFile = () => shareDocument(path);
    if (kind === 'pdf') return <PdfPreview path={path} onShare={shareFile} />;
    return (
      <EmptyState
        icon={FILE_ICONS[kind]}
        tone={FOLDER_STYLES[document.folder].tone}
        title={t('documents.preview.externalTitle')}
        message={t(extension ? 'documents.preview.external' : 'documents.preview.unknown', {
          extension,
        })}
        action={{ label: t('model.openElsewhere'), icon: 'share-outline', onPress: shareFile }}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        hasTwoActions
        title={splitFileName(document.name).stem}
        actions={<HeaderActions document={document} />}
      />
      <DownloadGate document={document}>{renderFile}</DownloadGate>
    </Screen>
  );
}

function MissingDocumentScreen() {
  const { t } = useTranslation();
  const isFirstSync = useIsFirstSync();
  if (isFirstSync) return <PendingScreen title={t('documents.title')} />;
  return (
    <NoticeScreen
      header={{ title: t('documents.title') }}
      icon="trash-outline"
      tone="neutral"
      title={t('documents.preview.missingTitle')}
      message={t('documents.preview.missing')}
    />
  );
}

export function DocumentScreen({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const query = useDocument(useCurrentProject().projectId, documentId);
  if (query.data === undefined) return <PendingScreen title={t('documents.title')} query={query} />;
  if (query.data === null) return <MissingDocumentScreen />;

  const { document, scanId } = query.data;
  if (scanId) return <SavedScanScreen scanId={scanId} />;
  if (isRasterImage(document.mime)) {
    return (
      <PhotoPager
        title={document.name}
        photos={[document]}
        initialIndex={0}
        onClose={goBack}
        renderActions={() => <DocumentMenuButton dark document={document} onDeleted={goBack} />}
      />
    );
  }
  const format = getModelFormat(document);
  if (format) return <ModelScreen document={document} format={format} />;
  return <FileScreen document={document} />;
}
