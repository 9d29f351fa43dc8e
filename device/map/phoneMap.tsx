import { File, Paths } from 'expo-file-system';
import { Fragment, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { UrlTile, type LatLng } from 'react-native-maps';

import { MAX_ZOOM } from '@/domain/map/camera';

import type { FilesAdapter } from '../files/types';
import { GRID_TILE_BASE64 } from './gridTile';
import { PhoneCircle, PhoneLine, PhoneMarker, PhonePolygon } from './PhoneOverlays';
import { convertToCamera, convertToPosition, convertToRegion } from './regions';
import type { Basemap, MapAdapter, MapViewProps } from './types';

const CAMERA_ANIMATION_MS = 350;
/** iOS reports a tap on a marker to the map as well, once its double-tap timeout has passed. */
const DUPLICATE_PRESS_WINDOW_MS = 500;

/** A bundled image is a resource without a file URL on Android, so the tile is written out. */
function writeGridTile(): string {
  const file = new File(Paths.cache, 'map-grid.png');
  if (!file.exists) {
    file.writeSync(GRID_TILE_BASE64, { encoding: 'base64' });
  }
  return file.uri;
}

function OfflineLayers({ tilesUri, maxZoom }: { tilesUri?: string; maxZoom?: number }) {
  const [gridUri] = useState(writeGridTile);
  return (
    <>
      {/* A template without placeholders repeats one tile. */}
      <UrlTile urlTemplate={gridUri} shouldReplaceMapContent zIndex={-2} />
      {tilesUri && (
        <UrlTile
          // Required, but never requested in offline mode.
          urlTemplate={`${tilesUri}/{z}/{x}/{y}`}
          tileCachePath={tilesUri}
          offlineMode
          maximumNativeZ={maxZoom}
          maximumZ={MAX_ZOOM}
          tileSize={256}
          zIndex={-1}
        />
      )}
    </>
  );
}

function getMapType({ type }: Basemap) {
  if (type === 'satellite') {
    return 'hybrid';
  }
  if (Platform.OS === 'android') {
    return type === 'offline' ? 'none' : 'standard';
  }
  return 'mutedStandard';
}

export function createPhoneMap(files: Pick<FilesAdapter, 'getUri'>): MapAdapter {
  function PhoneMapView(props: MapViewProps) {
    const { ref, size, basemap, shapes, bottomInset, onCameraChange, onPress } = props;
    const mapRef = useRef<MapView>(null);
    const markerPressTime = useRef(-Infinity);
    // Google's logo moves only with mapPadding, which also shrinks the region. MapKit has own insets.
    const isAndroid = Platform.OS === 'android';
    const bottomPadding = isAndroid ? bottomInset : 0;
    const logoInsets = { top: 0, right: 0, bottom: bottomInset, left: 0 };
    const [initialRegion] = useState(() =>
      convertToRegion(props.initialCamera, size, bottomPadding),
    );

    useImperativeHandle(ref, () => ({
      moveCamera(camera) {
        const region = convertToRegion(camera, size, bottomPadding);
        mapRef.current?.animateToRegion(region, CAMERA_ANIMATION_MS);
      },
    }));

    function handleMarkerPress(coordinate: LatLng) {
      markerPressTime.current = Date.now();
      onPress?.(convertToPosition(coordinate));
    }

    function handleMapPress(coordinate: LatLng) {
      if (isAndroid || Date.now() - markerPressTime.current > DUPLICATE_PRESS_WINDOW_MS) {
        onPress?.(convertToPosition(coordinate));
      }
    }

    const tiles = basemap.type === 'offline' ? basemap.tiles : null;
    return (
      <MapView
        ref={mapRef}
        style={size}
        initialRegion={initialRegion}
        mapType={getMapType(basemap)}
        userInterfaceStyle="light"
        {...(isAndroid
          ? { mapPadding: logoInsets }
          : { legalLabelInsets: logoInsets, appleLogoInsets: logoInsets })}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        showsPointsOfInterests={false}
        poiClickEnabled={false}
        onRegionChangeComplete={(region) =>
          onCameraChange(convertToCamera(region, size, bottomPadding))
        }
        onPress={(event) => handleMapPress(event.nativeEvent.coordinate)}
        onMarkerPress={(event) => handleMarkerPress(event.nativeEvent.coordinate)}
      >
        {/* MapKit stacks overlays in the order added, so shapes remount when tile layers do. */}
        <Fragment key={`${basemap.type === 'offline'}:${tiles?.directory}:${tiles?.maxZoom}`}>
          {basemap.type === 'offline' && (
            <OfflineLayers
              tilesUri={tiles ? files.getUri(tiles.directory).replace(/\/$/, '') : undefined}
              maxZoom={tiles?.maxZoom}
            />
          )}
          {shapes.polygons.map((polygon) => (
            <PhonePolygon key={polygon.id} {...polygon} />
          ))}
          {shapes.circles.map((circle) => (
            <PhoneCircle key={circle.id} {...circle} />
          ))}
          {shapes.lines.map((line) => (
            // Android cannot clear a dash pattern, so a change of it remounts the line.
            <PhoneLine key={`${line.id}:${line.isDashed}`} {...line} />
          ))}
        </Fragment>
        {shapes.markers.map((marker) => (
          <PhoneMarker key={marker.id} {...marker} />
        ))}
      </MapView>
    );
  }

  return { View: PhoneMapView };
}
