import { colors, tones } from '@/constants/theme';
import type { MapMarker, MapShapes } from '@/device/map/types';
import { getOutline } from '@/domain/geometry/positions';
import type { Position } from '@/domain/geometry/types';
import type { Viewport } from '@/domain/map/camera';
import { buildGeometry, findDraftProblem, type Drawing } from '@/domain/map/drawing';
import { getHandles, type Handle } from '@/domain/map/drawingHandles';

import { applyOpacity } from '../featureAppearance';
import { Z_INDEX } from './mapShapes';
import { HaloDisc, MidpointHandle, VertexHandle } from './MarkerViews';

type VertexDragHandler = (index: number, position: Position) => void;

function createHandleMarker(
  drawing: Drawing,
  { type, index, position }: Handle,
  onVertexDrag: VertexDragHandler,
): MapMarker {
  const marker = { position, zIndex: Z_INDEX.handle };
  if (type === 'midpoint') {
    return { ...marker, id: `midpoint:${index}`, content: <MidpointHandle /> };
  }
  const isSelected = index === drawing.selectedIndex;
  const isJoined = drawing.vertices[index]?.featureName !== undefined;
  return {
    ...marker,
    id: `${drawing.kind}:${index}:${isSelected}:${isJoined}`,
    onDragEnd: (newPosition) => onVertexDrag(index, newPosition),
    content:
      drawing.kind === 'object' ? (
        <HaloDisc haloSize={56} size={38} color={colors.ink} icon="location" />
      ) : (
        <VertexHandle isSelected={isSelected} isJoined={isJoined} />
      ),
  };
}

export function createDrawingShapes(
  drawing: Drawing,
  viewport: Viewport,
  onVertexDrag: VertexDragHandler,
): Partial<MapShapes> {
  const geometry = buildGeometry(drawing);
  if (!geometry) return {};
  const problem = findDraftProblem(drawing);
  const color = problem && problem !== 'too_few_points' ? tones.danger.fill : colors.ink;
  const positions = getOutline(geometry);
  const outline = { id: 'drawing', positions, color, width: 4, isDashed: false };
  const fill = { id: 'drawing', fillColor: applyOpacity(color, 0.12), strokeColor: color };
  const hasFill = geometry.type === 'Polygon' && problem !== 'too_few_points';
  return {
    polygons: hasFill ? [{ ...fill, rings: geometry.coordinates, strokeWidth: 1 }] : [],
    lines: positions.length > 1 ? [{ ...outline, zIndex: Z_INDEX.drawing }] : [],
    markers: getHandles(drawing, viewport).map((handle) =>
      createHandleMarker(drawing, handle, onVertexDrag),
    ),
  };
}
