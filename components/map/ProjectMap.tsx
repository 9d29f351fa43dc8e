import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGapShapes } from '@/components/evidence/useGapShapes';
import { CAPTURE_BUTTON_RISE, useTabBarInset } from '@/components/navigation/tabBarMetrics';
import { useHideTabBar } from '@/components/navigation/useHideTabBar';
import type { LocationFix } from '@/device/location/types';
import { getPositionBounds } from '@/domain/geometry/bounds';
import type { Position } from '@/domain/geometry/types';
import { MAX_ZOOM, STREET_ZOOM, type Size } from '@/domain/map/camera';
import { getVertexPositions } from '@/domain/map/drawing';
import { findFeatureAt, findMarkerAt } from '@/domain/map/hitTesting';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDrawing } from '@/hooks/useDrawing';
import type { IndexSnapshot } from '@/hooks/useFeatureIndex';
import { useDevice } from '@/hooks/useServices';

import { DrawingHeader } from './drawing/DrawingHeader';
import { DrawingPanel } from './drawing/DrawingPanel';
import { useDrawingGestures } from './drawing/useDrawingGestures';
import { EmptyMapCard } from './EmptyMapCard';
import { FeaturePanel } from './feature/FeaturePanel';
import { MapControls } from './MapControls';
import { MAP_HEADER_HEIGHT, MapHeader } from './MapHeader';
import { LocationDeniedBanner, MapNotices, TileAttribution } from './MapNotices';
import { createLocationShapes, createSelectionShapes } from './shapes/featureShapes';
import { mergeShapes } from './shapes/mapShapes';
import { useFeatureShapes } from './shapes/useFeatureShapes';
import { StatusBarScrim } from './StatusBarScrim';
import { useFeatureSelection } from './useFeatureSelection';
import { useInitialFocus } from './useInitialFocus';
import { useMapCamera } from './useMapCamera';
import { useMapLayers } from './useMapLayers';
import { useMyLocation } from './useMyLocation';

const HEADER_MARGIN = 6;
const FIT_MARGIN = 28;
const FEATURE_PANEL_HEIGHT = 460;
const MAX_FEATURE_PANEL_SHARE = 0.62;
const DRAWING_PANEL_HEIGHT = 220;
const CLUSTER_ZOOM_STEP = 2;

export function ProjectMap({ snapshot, size }: { snapshot: IndexSnapshot; size: Size }) {
  const { map, haptics } = useDevice();
  const { projectId, role } = useCurrentProject();
  const isFocused = useIsFocused();
  const headerTop = useSafeAreaInsets().top + HEADER_MARGIN;
  const headerBottom = headerTop + MAP_HEADER_HEIGHT;
  const tabBarInset = useTabBarInset();
  const panelHeight = Math.min(FEATURE_PANEL_HEIGHT, size.height * MAX_FEATURE_PANEL_SHARE);
  const { index } = snapshot;

  const editor = useDrawing(projectId);
  const drawing = role === 'manager' ? editor.drawing : null;
  const fitInsets = {
    top: headerBottom + FIT_MARGIN,
    right: FIT_MARGIN,
    bottom: drawing ? DRAWING_PANEL_HEIGHT + FIT_MARGIN : tabBarInset,
    left: FIT_MARGIN,
  };
  const camera = useMapCamera(
    size,
    fitInsets,
    () => (drawing && getPositionBounds(getVertexPositions(drawing))) ?? index.getBounds(),
  );
  const { zoom } = camera.viewport.camera;
  const layers = useMapLayers(projectId, drawing?.featureId ?? null);
  const location = useMyLocation(isFocused);
  const selection = useFeatureSelection(camera, panelHeight);
  const details = drawing ? null : selection.details;
  const gestures = useDrawingGestures(editor, index, camera.viewport, layers.isVisible);
  const showsAllGaps = layers.settings.showsGaps && !drawing;
  const gapShapes = useGapShapes(camera.viewport, details?.feature.id, showsAllGaps);
  const foreground = mergeShapes(
    details ? createSelectionShapes(details.feature) : {},
    gapShapes,
    location.fix ? createLocationShapes(location.fix) : {},
    drawing ? gestures.shapes : {},
  );
  const { shapes, clusters } = useFeatureShapes(snapshot, camera.viewport, {
    foreground,
    isVisible: layers.isVisible,
    isOnImagery: layers.basemap.type === 'satellite',
    // A label would take the tap that was meant for a new vertex.
    hasLabels: !drawing,
  });
  const isBrowsing = !drawing && !details;

  const isBusy = selection.hasSelection || Boolean(drawing?.vertices.length);
  const stopFollowing = useInitialFocus(camera, snapshot, location.fix, isBusy);
  useHideTabBar(!isBrowsing);
  useAndroidBack(
    isFocused && !isBrowsing,
    drawing ? gestures.cancelDrawing : selection.clearSelection,
  );

  function handleTap(position: Position) {
    if (drawing) return gestures.handleTap(position);
    const cluster = findMarkerAt(clusters, position, zoom);
    if (cluster && zoom < MAX_ZOOM - CLUSTER_ZOOM_STEP) {
      return camera.showPosition(cluster.position, zoom + CLUSTER_ZOOM_STEP);
    }
    const feature = findFeatureAt(index, position, zoom, layers.isVisible);
    // An area often covers the whole view; a tap on it must still close an open sheet.
    if (!feature || (details && feature.kind === 'area')) return selection.clearSelection();
    haptics.notifySelection();
    selection.selectTappedFeature(feature.id, position);
  }

  function showFix({ lon, lat }: LocationFix) {
    const coveredInsets = details ? { bottom: panelHeight } : undefined;
    camera.showPosition([lon, lat], Math.max(zoom, STREET_ZOOM), coveredInsets);
  }

  function showProject() {
    const bounds = index.getBounds();
    if (bounds) camera.showBounds(bounds);
  }

  const startRoute = () => editor.start('route');

  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={() => {
        stopFollowing();
        return false;
      }}
    >
      <map.View
        {...camera.viewProps}
        basemap={layers.basemap}
        shapes={shapes}
        bottomInset={tabBarInset - CAPTURE_BUTTON_RISE}
        onPress={handleTap}
      />
      <StatusBarScrim />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-gutter gap-2.5"
        style={{ top: headerTop }}
      >
        {drawing ? (
          <DrawingHeader editor={editor} onCancel={gestures.cancelDrawing} />
        ) : (
          <MapHeader />
        )}
        {location.isDenied && <LocationDeniedBanner />}
        <View pointerEvents="box-none" className="flex-row gap-2.5">
          <MapNotices layers={layers} location={location} isBrowsing={isBrowsing} />
          <MapControls
            layers={layers}
            isBrowsing={isBrowsing}
            onLocate={location.isDenied ? undefined : () => location.requestFix(showFix)}
            onDraw={startRoute}
            onShowFeature={selection.showFeature}
            onShowProject={showProject}
          />
        </View>
      </View>
      <View
        pointerEvents="box-none"
        className="justify-end"
        style={[StyleSheet.absoluteFill, isBrowsing && { paddingBottom: tabBarInset }]}
      >
        {layers.attribution ? <TileAttribution text={layers.attribution} /> : null}
        {isBrowsing && index.featureCount === 0 && <EmptyMapCard onDraw={startRoute} />}
        {details && (
          <FeaturePanel
            key={details.feature.id}
            details={details}
            collapsedMaxHeight={panelHeight}
            expandedMaxHeight={size.height - headerBottom - HEADER_MARGIN}
            onEditShape={() => editor.edit(details.feature)}
            onClose={selection.clearSelection}
          />
        )}
        {drawing && (
          <DrawingPanel
            // A change of kind ends a recording.
            key={drawing.kind}
            drawing={drawing}
            editor={editor}
            location={location}
            onFollowFix={showFix}
            onSaved={selection.showFeature}
          />
        )}
      </View>
    </View>
  );
}
