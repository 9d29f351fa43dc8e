import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type PointerEvent,
  type WheelEvent,
} from 'react';

import type { FilesAdapter } from '@/device/files/types';
import type { MapAdapter, MapMarker, MapViewProps } from '@/device/map/types';
import { getPlanarDistance, type PlanarPoint } from '@/domain/geometry/planar';
import { MAX_ZOOM, convertScreenToPosition, type Camera } from '@/domain/map/camera';

import { createBasemapPainter } from './basemapPainter';
import { BrowserShapes } from './BrowserShapes';

const MIN_ZOOM = 3;
const MAX_TAP_MOVEMENT = 5;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;
const CAMERA_IDLE_DELAY_MS = 80;

interface Gesture {
  startPoint: PlanarPoint;
  startCamera: Camera;
  marker: MapMarker | undefined;
  hasMoved: boolean;
}

function getPointerPoint(event: PointerEvent | WheelEvent): PlanarPoint {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return [event.clientX - left, event.clientY - top];
}

/** Drag to pan, scroll to zoom. Playwright reads the camera from `data-camera`. */
export function createBrowserMap(files: FilesAdapter): MapAdapter {
  function BrowserMapView(props: MapViewProps) {
    const { ref, size, basemap, shapes, onCameraChange, onPress } = props;
    const [camera, setCamera] = useState(props.initialCamera);
    const [loadedTileCount, countLoadedTile] = useReducer((count: number) => count + 1, 0);
    const [paintBasemap] = useState(() => createBasemapPainter(files, countLoadedTile));
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const gestureRef = useRef<Gesture | null>(null);
    const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
    const viewport = { camera, size };

    useImperativeHandle(ref, () => ({
      moveCamera(nextCamera) {
        setCamera(nextCamera);
        onCameraChange(nextCamera);
      },
    }));
    useLayoutEffect(() => {
      if (canvasRef.current) paintBasemap(canvasRef.current, { camera, size }, basemap);
    }, [paintBasemap, camera, size, basemap, loadedTileCount]);
    useEffect(() => () => clearTimeout(idleTimer.current), []);

    /** The camera at `zoom` that shows at `point` what `startCamera` shows at `startPoint`. */
    function getAnchoredCamera(
      { startCamera, startPoint }: Pick<Gesture, 'startCamera' | 'startPoint'>,
      [x, y]: PlanarPoint,
      zoom: number,
    ): Camera {
      const anchor = convertScreenToPosition({ camera: startCamera, size }, startPoint);
      const anchorViewport = { camera: { center: anchor, zoom }, size };
      const center = convertScreenToPosition(anchorViewport, [size.width - x, size.height - y]);
      return { center, zoom };
    }

    function startGesture(event: PointerEvent) {
      const markerElement = (event.target as Element).closest<HTMLElement>('[data-marker-id]');
      const marker = shapes.markers.find(({ id }) => id === markerElement?.dataset.markerId);
      const startPoint = getPointerPoint(event);
      gestureRef.current = { startPoint, startCamera: camera, marker, hasMoved: false };
      event.currentTarget.setPointerCapture(event.pointerId);
    }

    function continueGesture(event: PointerEvent) {
      const gesture = gestureRef.current;
      if (!gesture) return;
      const point = getPointerPoint(event);
      gesture.hasMoved ||= getPlanarDistance(gesture.startPoint, point) > MAX_TAP_MOVEMENT;
      if (gesture.hasMoved && !gesture.marker?.onDragEnd) {
        setCamera(getAnchoredCamera(gesture, point, camera.zoom));
      }
    }

    function endGesture(event: PointerEvent) {
      const gesture = gestureRef.current;
      if (!gesture) return;
      gestureRef.current = null;
      const point = getPointerPoint(event);
      const position = convertScreenToPosition(viewport, point);
      if (!gesture.hasMoved) onPress?.(gesture.marker?.position ?? position);
      else if (gesture.marker?.onDragEnd) gesture.marker.onDragEnd(position);
      else onCameraChange(getAnchoredCamera(gesture, point, camera.zoom));
    }

    function zoomAtPointer(event: WheelEvent) {
      const point = getPointerPoint(event);
      const unclampedZoom = camera.zoom - event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL;
      const zoom = Math.min(Math.max(unclampedZoom, MIN_ZOOM), MAX_ZOOM);
      const nextCamera = getAnchoredCamera({ startCamera: camera, startPoint: point }, point, zoom);
      setCamera(nextCamera);
      clearTimeout(idleTimer.current);
      idleTimer.current = setTimeout(() => onCameraChange(nextCamera), CAMERA_IDLE_DELAY_MS);
    }

    return (
      <div
        data-testid="map"
        data-camera={JSON.stringify(camera)}
        data-basemap={basemap.type}
        onPointerDown={startGesture}
        onPointerMove={continueGesture}
        onPointerUp={endGesture}
        onWheel={zoomAtPointer}
        style={{
          ...size,
          position: 'relative',
          overflow: 'hidden',
          isolation: 'isolate',
          touchAction: 'none',
          userSelect: 'none',
          cursor: 'grab',
        }}
      >
        <canvas ref={canvasRef} style={{ ...size, display: 'block' }} />
        <BrowserShapes shapes={shapes} viewport={viewport} />
      </div>
    );
  }

  return { View: BrowserMapView };
}
