import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import type { MapViewProps as NativeMapProps, Region } from 'react-native-maps';

import { PHONE_SIZE, getOffsetPosition } from '@/dev/testing/mapFeatures';

import { createPhoneMap } from './phoneMap';
import type { MapHandle, MapViewProps } from './types';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ exists: true, uri: `${directory}/${name}` })),
}));

jest.mock('react-native-maps', () => {
  const React = jest.requireActual<typeof import('react')>('react');
  function MockMapView({ ref, ...props }: { ref: React.Ref<unknown> }) {
    React.useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return React['createElement']('MapView', props);
  }
  const overlays = ['UrlTile', 'Polyline', 'Polygon', 'Circle', 'Marker'];
  return {
    __esModule: true,
    default: MockMapView,
    ...Object.fromEntries(overlays.map((name) => [name, name])),
  };
});

const isAndroid = Platform.OS === 'android';
const center = getOffsetPosition(0, 0);
const coordinate = { longitude: center[0], latitude: center[1] };
const noShapes = { polygons: [], lines: [], circles: [], markers: [] };
const phoneMap = createPhoneMap({ getUri: (path) => `file:///documents/${path}` });

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props: MapViewProps = {
    size: PHONE_SIZE,
    initialCamera: { center, zoom: 17 },
    basemap: { type: 'standard' },
    shapes: noShapes,
    bottomInset: 100,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  const { container } = await render(<phoneMap.View {...props} />);
  const getNativeProps = (type: string) =>
    container.queryAll((node) => node.type === type).map((node) => node.props);
  return { props, getNativeProps, nativeMap: getNativeProps('MapView')[0]! };
}

describe('camera', () => {
  it('reports the camera that it was moved to', async () => {
    const ref = createRef<MapHandle>();
    const { props, nativeMap } = await renderMap({ ref });
    ref.current?.moveCamera({ center, zoom: 15 });
    nativeMap.onRegionChangeComplete(mockAnimateToRegion.mock.lastCall[0]);
    expect(props.onCameraChange).toHaveBeenCalledWith({
      center: [expect.closeTo(center[0], 5), expect.closeTo(center[1], 5)],
      zoom: expect.closeTo(15, 5),
    });
  });

  it('reads the negative span that Android reports across the antimeridian', async () => {
    const { props, nativeMap } = await renderMap();
    const region: Region = {
      longitude: 180,
      latitude: 0,
      latitudeDelta: 1,
      longitudeDelta: -359.5,
    };
    nativeMap.onRegionChangeComplete(region);
    expect(jest.mocked(props.onCameraChange).mock.lastCall?.[0].zoom).toBeCloseTo(10.1, 1);
  });

  it("keeps the provider's logo above the bottom controls", async () => {
    const { nativeMap } = await renderMap();
    const insetsProp: keyof NativeMapProps = isAndroid ? 'mapPadding' : 'legalLabelInsets';
    expect(nativeMap[insetsProp].bottom).toBe(100);
  });
});

describe('taps', () => {
  it('reports a tap on the map in longitude-latitude order', async () => {
    const { props, nativeMap } = await renderMap();
    nativeMap.onPress({ nativeEvent: { coordinate } });
    expect(props.onPress).toHaveBeenCalledWith(center);
  });

  it('reports a tap on a marker once', async () => {
    const { props, nativeMap } = await renderMap();
    nativeMap.onMarkerPress({ nativeEvent: { coordinate } });
    if (!isAndroid) nativeMap.onPress({ nativeEvent: { coordinate } });
    expect(props.onPress).toHaveBeenCalledTimes(1);
  });
});

describe('basemap', () => {
  it('adds no tile layer online', async () => {
    expect((await renderMap()).getNativeProps('UrlTile')).toEqual([]);
  });

  it("replaces the provider's map with the grid when offline", async () => {
    const { nativeMap, getNativeProps } = await renderMap({
      basemap: { type: 'offline', tiles: null },
    });
    expect(nativeMap.mapType === 'none').toBe(isAndroid);
    expect(getNativeProps('UrlTile')).toMatchObject([
      { urlTemplate: 'file:///cache/map-grid.png', shouldReplaceMapContent: true },
    ]);
  });

  it('reads downloaded tiles from their directory without the network', async () => {
    const tiles = { directory: 'tiles', maxZoom: 18 };
    const { getNativeProps } = await renderMap({ basemap: { type: 'offline', tiles } });
    expect(getNativeProps('UrlTile')[1]).toMatchObject({
      tileCachePath: 'file:///documents/tiles',
      offlineMode: true,
      maximumNativeZ: 18,
    });
  });
});

describe('overlays', () => {
  afterEach(() => jest.useRealTimers());

  it("gives dashes in the platform's unit", async () => {
    const line = { id: 'line', positions: [center, center], color: '#000000', width: 4, zIndex: 1 };
    const shapes = { ...noShapes, lines: [{ ...line, isDashed: true }] };
    const [polyline] = (await renderMap({ shapes })).getNativeProps('Polyline');
    expect(polyline?.lineDashPattern[0]).toBe(isAndroid ? 8 * PixelRatio.get() : 8);
  });

  it('stops tracking a marker once it has rendered', async () => {
    jest.useFakeTimers();
    const markers = [{ id: 'marker', position: center, zIndex: 1, content: <View /> }];
    const { getNativeProps } = await renderMap({ shapes: { ...noShapes, markers } });
    await act(() => jest.runOnlyPendingTimers());
    expect(getNativeProps('Marker')).toMatchObject([{ tracksViewChanges: false }]);
  });
});
