import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

import { clampZoom, getContainedSize, NO_ZOOM, scaleAround, type Size } from './zoom';

const DOUBLE_TAP_SCALE = 3;
const TAP_TOLERANCE = 16;

interface ZoomableImageProps {
  uri: string;
  /** The accessible name. */
  label: string;
  viewport: Size;
  /** While true, dragging pans the image, so an enclosing pager must not scroll. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  onError(): void;
}

export function ZoomableImage(props: ZoomableImageProps) {
  const { uri, label, viewport, isZoomed, onZoomChange, onError } = props;
  const { t } = useTranslation();
  const [imageSize, setImageSize] = useState(viewport);
  const content = getContainedSize(imageSize, viewport);
  const zoom = useSharedValue(NO_ZOOM);

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
        'worklet';
        const scaled = scaleAround(zoom.get(), scaleChange, { x, y }, viewport);
        zoom.set(clampZoom(scaled, content, viewport));
      },
      onDeactivate: () => {
        'worklet';
        scheduleOnRN(onZoomChange, zoom.get().scale > 1);
      },
    }),
    usePanGesture({
      enabled: isZoomed,
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        const { scale, x, y } = zoom.get();
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, content, viewport));
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: TAP_TOLERANCE,
      onActivate: (tap) => {
        'worklet';
        const target = isZoomed ? NO_ZOOM : scaleAround(NO_ZOOM, DOUBLE_TAP_SCALE, tap, viewport);
        const clamped = clampZoom(target, content, viewport);
        zoom.set(withTiming(clamped, { duration: TRANSITION_DURATION_MS }));
        scheduleOnRN(onZoomChange, !isZoomed);
      },
    }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={label}
        accessibilityHint={t('photos.zoomHint')}
        className="overflow-hidden"
        style={viewport}
      >
        <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={uri}
            contentFit="contain"
            // A bitmap of the view's size would blur when zoomed.
            allowDownscaling={!isZoomed}
            onLoad={({ source }) => setImageSize(source)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
