import {
  TILE_SIZE,
  getMetersPerPoint,
  getWorldSize,
  projectToWorld,
} from '@/domain/geometry/mercator';
import { interpolatePoint, type PlanarPoint } from '@/domain/geometry/planar';
import { getSegments } from '@/domain/geometry/positions';
import type { Position } from '@/domain/geometry/types';
import type { TileAddress } from '@/domain/map/tiles';

import { town } from './town';

/** The part of the 2D context that browsers and @napi-rs/canvas have in common. */
export type TileContext = Pick<
  CanvasRenderingContext2D,
  | 'arc'
  | 'beginPath'
  | 'fill'
  | 'fillRect'
  | 'fillText'
  | 'font'
  | 'lineCap'
  | 'lineJoin'
  | 'lineTo'
  | 'lineWidth'
  | 'restore'
  | 'rotate'
  | 'save'
  | 'stroke'
  | 'textAlign'
  | 'textBaseline'
  | 'translate'
> & { fillStyle: unknown; strokeStyle: unknown };

const PALETTES = {
  standard: {
    ground: '#EDF1EC',
    fields: ['#EAF0E6', '#EFF2E9', '#E3EDDD', '#F1F2EC', '#DCE9D6'],
    block: '#E9EDF1',
    park: '#D5E8CF',
    tree: null,
    water: '#BFDAEE',
    bank: '#D5E8CF',
    street: '#FFFFFF',
    mainRoad: '#FFF9E8',
    roofs: ['#D5DBE3'],
    label: '#7B8797',
  },
  satellite: {
    ground: '#56653F',
    fields: ['#6B7A45', '#8C8757', '#55693A', '#9A8F66', '#3C5231'],
    block: '#5C6E48',
    park: '#4F6B3A',
    tree: '#33492B',
    water: '#2F4A52',
    bank: '#3C5231',
    street: '#83868A',
    mainRoad: '#727579',
    roofs: ['#9C5B47', '#5A5D63', '#A8705A', '#B9B4AA', '#7F4B3D'],
    label: '#FFFFFF',
  },
};

export type TownStyle = keyof typeof PALETTES;

interface Painter {
  context: TileContext;
  palette: (typeof PALETTES)[TownStyle];
  zoom: number;
  pointsPerMeter: number;
  project(position: Position): PlanarPoint;
}

function isNearTile([x, y]: PlanarPoint, margin: number): boolean {
  return x > -margin && y > -margin && x < TILE_SIZE + margin && y < TILE_SIZE + margin;
}

function tracePath({ context, project }: Painter, path: Position[]) {
  context.beginPath();
  path.forEach((position) => context.lineTo(...project(position)));
}

function fillRing(painter: Painter, ring: Position[], color: string, maxSizeM: number) {
  if (isNearTile(painter.project(ring[0]!), maxSizeM * painter.pointsPerMeter)) {
    tracePath(painter, ring);
    painter.context.fillStyle = color;
    painter.context.fill();
  }
}

function strokePath(painter: Painter, path: Position[], color: string, widthM: number) {
  tracePath(painter, path);
  painter.context.strokeStyle = color;
  painter.context.lineWidth = Math.max(widthM * painter.pointsPerMeter, 1);
  painter.context.stroke();
}

function drawLand(painter: Painter) {
  const { palette } = painter;
  town.fields.forEach((field, index) => {
    const colorIndex = Math.floor(Math.abs(Math.sin(index * 12.9)) * 997) % palette.fields.length;
    fillRing(painter, field, palette.fields[colorIndex]!, 450);
  });
  town.blocks.forEach(({ outline, parkName }) =>
    fillRing(painter, outline, parkName ? palette.park : palette.block, 200),
  );
  strokePath(painter, town.river, palette.bank, 80);
  strokePath(painter, town.river, palette.water, 34);
}

function drawStreets(painter: Painter) {
  town.streets.forEach(({ path }) => strokePath(painter, path, painter.palette.street, 13));
  town.countryRoads.forEach((path) => strokePath(painter, path, painter.palette.mainRoad, 16));
}

function drawHouses(painter: Painter) {
  const { roofs } = painter.palette;
  town.houses.forEach(({ outline, number }, index) =>
    fillRing(painter, outline, roofs[(index + number * number) % roofs.length]!, 50),
  );
}

function drawTrees({ context, project, pointsPerMeter }: Painter, color: string) {
  context.fillStyle = color;
  town.trees.forEach((position, index) => {
    const center = project(position);
    const radius = (2.5 + (index % 4)) * pointsPerMeter;
    if (isNearTile(center, radius)) {
      context.beginPath();
      context.arc(...center, radius, 0, 2 * Math.PI);
      context.fill();
    }
  });
}

function drawText({ context }: Painter, text: string, point: PlanarPoint, size: number, angle = 0) {
  if (isNearTile(point, 80)) {
    context.save();
    context.translate(...point);
    context.rotate(angle);
    context.font = `${size}px Inter-Medium, sans-serif`;
    context.fillText(text, 0, 0);
    context.restore();
  }
}

function drawLabels(painter: Painter) {
  const { context, project, zoom } = painter;
  context.fillStyle = painter.palette.label;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  if (zoom < 15) {
    drawText(painter, town.name, project(town.center), 15);
  }
  if (zoom < 16) {
    return;
  }
  const labelInterval = zoom >= 18 ? 1 : 3;
  town.streets.forEach(({ name, path }, streetIndex) => {
    getSegments(path.map(project)).forEach(([start, end], segmentIndex) => {
      if ((segmentIndex + streetIndex) % labelInterval === 0) {
        const angle = Math.atan((end[1] - start[1]) / (end[0] - start[0]));
        drawText(painter, name, interpolatePoint(start, end, 0.5), zoom > 16 ? 11 : 9, angle);
      }
    });
  });
  for (const { parkName, outline } of town.blocks) {
    if (parkName) {
      const center = interpolatePoint(project(outline[0]!), project(outline[2]!), 0.5);
      drawText(painter, parkName, center, 11);
    }
  }
  if (zoom >= 18) {
    town.houses.forEach(({ number, center }) => drawText(painter, `${number}`, project(center), 9));
  }
}

/** Draws one XYZ tile into the square from 0 to TILE_SIZE of `context`. */
export function drawTownTile(context: TileContext, { z, x, y }: TileAddress, style: TownStyle) {
  const worldSize = getWorldSize(z);
  const painter: Painter = {
    context,
    palette: PALETTES[style],
    zoom: z,
    pointsPerMeter: 1 / getMetersPerPoint(town.center[1], z),
    project(position) {
      const [worldX, worldY] = projectToWorld(position);
      return [worldX * worldSize - x * TILE_SIZE, worldY * worldSize - y * TILE_SIZE];
    },
  };
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = painter.palette.ground;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  drawLand(painter);
  drawStreets(painter);
  if (z >= 14) {
    drawHouses(painter);
  }
  if (painter.palette.tree) {
    drawTrees(painter, painter.palette.tree);
  }
  drawLabels(painter);
}
