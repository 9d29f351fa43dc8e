import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { IconButton, Screen, showErrorToast, StackHeader } from '@/components/ui';
import type { Document } from '@/db/types';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useLocalFile } from '@/hooks/useFiles';
import { useDevice } from '@/hooks/useServices';
import { useUserName } from '@/hooks/useUserName';

import { PhotoCaption } from './PhotoCaption';
import { PhotoPage } from './PhotoPage';
import type { Size } from './zoom';

export interface PhotoPagerProps {
  photos: Document[];
  initialIndex: number;
  /** Defaults to the photo's position among `photos`. */
  title?: string;
  onClose(): void;
  /** Further header buttons for the photo on screen. */
  renderActions?(photo: Document): ReactNode;
}

function ShareButton({ photo }: { photo: Document }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { path } = useLocalFile(photo);

  function sharePhoto(): void {
    if (path) sharing.shareFile({ path, name: photo.name, mime: photo.mime }).catch(showErrorToast);
  }

  return (
    <IconButton
      variant="plain"
      color="white"
      icon="share-outline"
      label={t('common.share')}
      disabled={!path}
      onPress={sharePhoto}
    />
  );
}

/** The photo viewer as a full screen. Renders nothing without photos. */
export function PhotoPager(props: PhotoPagerProps) {
  const { photos, initialIndex, title, onClose, renderActions } = props;
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const list = useRef<FlatList<Document>>(null);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const index = Math.min(Math.max(pageIndex, 0), photos.length - 1);
  const photo = photos[index];
  const authorName = useUserName(photo?.uploadedBy ?? null);
  if (!photo) return null;

  function selectPage(newIndex: number): void {
    if (newIndex === index) return;
    setPageIndex(newIndex);
    setIsZoomed(false);
  }

  function renderStepButton(step: -1 | 1) {
    if (photos.length === 1) return null;
    return (
      <IconButton
        variant="dark"
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(step < 0 ? 'photos.previous' : 'photos.next')}
        disabled={!photos[index + step]}
        onPress={() => list.current?.scrollToIndex({ index: index + step, animated: false })}
      />
    );
  }

  return (
    <Screen dark>
      <StatusBar style="light" />
      <StackHeader
        dark
        leading="close"
        title={title ?? t('photos.position', { number: index + 1, total: photos.length })}
        onBack={onClose}
        hasTwoActions={renderActions !== undefined}
        actions={
          <>
            <ShareButton photo={photo} />
            {renderActions?.(photo)}
          </>
        }
      />
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        {viewport && (
          <FlatList
            ref={list}
            horizontal
            pagingEnabled
            data={photos}
            keyExtractor={({ id }) => id}
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            initialScrollIndex={index}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, itemIndex) => ({
              index: itemIndex,
              length: viewport.width,
              offset: viewport.width * itemIndex,
            })}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              selectPage(Math.round(nativeEvent.contentOffset.x / viewport.width))
            }
            renderItem={({ item }) => (
              <PhotoPage
                photo={item}
                viewport={viewport}
                isCurrent={item === photo}
                isZoomed={isZoomed && item === photo}
                onZoomChange={setIsZoomed}
              />
            )}
          />
        )}
      </View>
      <View className="flex-row items-center gap-2 px-gutter pt-3" style={{ paddingBottom }}>
        {renderStepButton(-1)}
        <PhotoCaption photo={photo} authorName={authorName} />
        {renderStepButton(1)}
      </View>
    </Screen>
  );
}
