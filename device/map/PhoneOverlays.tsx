import { memo, useEffect, useMemo, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, Marker, Polygon, Polyline } from 'react-native-maps';

import { convertToLatLng, convertToPosition } from './regions';
import type { MapCircle, MapLine, MapMarker, MapPolygon } from './types';

const DASH_PATTERN = [8, 7];
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const SNAPSHOT_DELAY_MS = 300;

/** Android scales a line's width by the screen density, but takes its dashes in pixels. */
function getDashPattern(): number[] {
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return DASH_PATTERN.map((length) => length * scale);
}

// Shapes are not tappable, so that every tap reaches the map's onPress.

export const PhonePolygon = memo(function PhonePolygon({ rings, id, ...style }: MapPolygon) {
  const [outerRing = [], ...holes] = rings.map((ring) => ring.map(convertToLatLng));
  return <Polygon coordinates={outerRing} holes={holes} tappable={false} {...style} />;
});

export const PhoneLine = memo(function PhoneLine(line: MapLine) {
  const coordinates = useMemo(() => line.positions.map(convertToLatLng), [line.positions]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      zIndex={line.zIndex}
      lineJoin="round"
      // With round caps Android turns dashes into dots.
      lineCap={line.isDashed ? 'butt' : 'round'}
      lineDashPattern={line.isDashed ? getDashPattern() : undefined}
      tappable={false}
    />
  );
});

export function PhoneCircle({ center, radiusM, fillColor }: MapCircle) {
  return (
    <Circle
      center={convertToLatLng(center)}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor={fillColor}
    />
  );
}

function PhoneMarkerView({ position, zIndex, content, onDragEnd }: MapMarker) {
  // Android redraws a tracked marker continuously, so tracking ends once the content has rendered.
  const [tracksViewChanges, setTracksViewChanges] = useState(Platform.OS === 'android');
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={convertToLatLng(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={tracksViewChanges}
      draggable={Boolean(onDragEnd)}
      onDragEnd={(event) => onDragEnd?.(convertToPosition(event.nativeEvent.coordinate))}
    >
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}

/** `content` is left out of the comparison, because the marker's id changes with it. */
export const PhoneMarker = memo(
  PhoneMarkerView,
  (previous, next) =>
    previous.position[0] === next.position[0] &&
    previous.position[1] === next.position[1] &&
    previous.onDragEnd === next.onDragEnd,
);
