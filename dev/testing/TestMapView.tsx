import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/device/map/types';

/** Tests read the props of `getByTestId('map')` and fire its `press` event with a position. */
export function TestMapView({ ref, ...props }: MapViewProps) {
  useImperativeHandle(ref, () => ({ moveCamera: props.onCameraChange }));
  return (
    <View testID="map" {...props}>
      {props.shapes.markers.map(({ id, content }) => (
        <View key={id}>{content}</View>
      ))}
    </View>
  );
}
