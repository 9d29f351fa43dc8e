import type { ComponentType, ReactElement, Ref } from 'react';

import type { Position } from '@/domain/geometry/types';
import type { Camera, Size } from '@/domain/map/camera';

export interface MapPolygon {
  id: string;
  /** The outer ring, then holes. */
  rings: Position[][];
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

export interface MapLine {
  id: string;
  positions: Position[];
  color: string;
  width: number;
  isDashed: boolean;
  zIndex: number;
}

export interface MapMarker {
  /** Must change whenever `content` does: Android draws a marker from a single snapshot. */
  id: string;
  position: Position;
  zIndex: number;
  /** Centred on `position`. */
  content: ReactElement;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Position) => void;
}

export interface MapCircle {
  id: string;
  center: Position;
  radiusM: number;
  fillColor: string;
}

export interface MapShapes {
  polygons: MapPolygon[];
  lines: MapLine[];
  circles: MapCircle[];
  markers: MapMarker[];
}

export interface OfflineTiles {
  /** Relative path, as in `FilesAdapter`, of a directory of `{z}/{x}/{y}` files. */
  directory: string;
  maxZoom: number;
}

/** `offline` is the grey grid, covered by the downloaded `tiles` where there are any. */
export type Basemap =
  { type: 'standard' | 'satellite' } | { type: 'offline'; tiles: OfflineTiles | null };

export interface MapHandle {
  moveCamera(camera: Camera): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  size: Size;
  initialCamera: Camera;
  basemap: Basemap;
  shapes: MapShapes;
  /** Height of the controls along the bottom edge; the provider's logo stays above them. */
  bottomInset: number;
  /** Called when a gesture or `moveCamera` has ended. */
  onCameraChange(camera: Camera): void;
  /** Called once per tap. A tap on a marker reports the marker's position. */
  onPress?(position: Position): void;
}

/** The map is always north up and flat. */
export interface MapAdapter {
  View: ComponentType<MapViewProps>;
}

/** The offline basemap uses up to this many of the native view's overlays. */
export const BASEMAP_OVERLAY_COUNT = 2;
