import type { MapShapes } from '@/device/map/types';
import { getMetersPerPoint } from '@/domain/geometry/mercator';
import type { Position } from '@/domain/geometry/types';
import { convertPositionToScreen, type Viewport } from '@/domain/map/camera';

export function BrowserShapes({ shapes, viewport }: { shapes: MapShapes; viewport: Viewport }) {
  const project = (position: Position) => convertPositionToScreen(viewport, position);
  const getPathData = (positions: Position[]) => `M${positions.map(project).join('L')}`;
  const metersPerPoint = getMetersPerPoint(viewport.camera.center[1], viewport.camera.zoom);
  return (
    <>
      <svg {...viewport.size} style={{ position: 'absolute', inset: 0 }} strokeLinejoin="round">
        {shapes.polygons.map(({ id, rings, fillColor, strokeColor, strokeWidth }) => (
          <path
            key={id}
            data-testid="map-polygon"
            d={rings.map(getPathData).join('')}
            fillRule="evenodd"
            fill={fillColor}
            stroke={strokeColor}
            strokeWidth={strokeWidth}
          />
        ))}
        {shapes.circles.map(({ id, center, radiusM, fillColor }) => {
          const [x, y] = project(center);
          return <circle key={id} cx={x} cy={y} r={radiusM / metersPerPoint} fill={fillColor} />;
        })}
        {[...shapes.lines]
          .sort((first, second) => first.zIndex - second.zIndex)
          .map(({ id, positions, color, width, isDashed }) => (
            <path
              key={id}
              data-testid="map-line"
              d={getPathData(positions)}
              fill="none"
              stroke={color}
              strokeWidth={width}
              strokeLinecap={isDashed ? 'butt' : 'round'}
              strokeDasharray={isDashed ? '8 7' : undefined}
            />
          ))}
      </svg>
      {shapes.markers.map(({ id, position, zIndex, content }) => {
        const [left, top] = project(position);
        return (
          <div
            key={id}
            data-marker-id={id}
            style={{
              position: 'absolute',
              left,
              top,
              zIndex,
              width: 'max-content',
              translate: '-50% -50%',
            }}
          >
            {content}
          </div>
        );
      })}
    </>
  );
}
