import { getPositionBounds } from '@/domain/geometry/bounds';
import { closeRing } from '@/domain/geometry/positions';
import type { Position } from '@/domain/geometry/types';

import { createRandom } from './random';
import {
  COLUMN_STREET_NAMES,
  ROW_STREET_NAMES,
  TOWN_CENTER,
  convertToPosition,
  getBlockPoint,
  getColumnPath,
  getGridPoint,
  getRowPath,
  type RowStreetName,
} from './streetGrid';

export interface Street {
  name: string;
  isMainRoad: boolean;
  path: Position[];
}

export interface House {
  street: RowStreetName;
  number: number;
  address: string;
  /** Index of the cross street to the west in COLUMN_STREET_NAMES. */
  column: number;
  isApartmentBuilding: boolean;
  outline: Position[];
  center: Position;
  /** The location on the street's axis in front of the house. */
  streetPosition: Position;
}

export interface Block {
  column: number;
  row: number;
  parkName: string | null;
  outline: Position[];
}

const MAIN_ROADS = ['Hauptstraße', 'Bahnhofstraße'];
const PARK_NAMES: Record<string, string> = {
  '4/3': 'Nordpark',
  '1/6': 'Sportplatz',
  '7/9': 'Kirchgarten',
  '8/1': 'Friedhof',
  '2/11': 'Mühlenwiese',
};
const LAST_COLUMN = COLUMN_STREET_NAMES.length - 1;
const LAST_ROW = ROW_STREET_NAMES.length - 1;

const random = createRandom(7);

function createRange(first: number, last: number, step = 1): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

function getGridPosition(column: number, row: number): Position {
  return convertToPosition(getGridPoint(column, row));
}

/** The edges are fractions of the block, as in `getBlockPoint`. */
function createRectangle(
  { column, row }: Pick<Block, 'column' | 'row'>,
  [west, east]: [number, number],
  [north, south]: [number, number],
): Position[] {
  const corners = [
    getBlockPoint(column, row, west, north),
    getBlockPoint(column, row, east, north),
    getBlockPoint(column, row, east, south),
    getBlockPoint(column, row, west, south),
  ];
  return closeRing(corners.map(convertToPosition));
}

function createBlock(column: number, row: number): Block {
  const outline = createRectangle({ column, row }, [0, 1], [0, 1]);
  return { column, row, outline, parkName: PARK_NAMES[`${column}/${row}`] ?? null };
}

/** Odd numbers stand on a street's north side, even ones on its south side. */
function createHouseRow(blocks: Block[], street: RowStreetName, side: 'north' | 'south'): House[] {
  const row = ROW_STREET_NAMES.indexOf(street) - (side === 'north' ? 1 : 0);
  const getSouthward = (depth: number) => (side === 'north' ? 1 - depth : depth);
  const houses: House[] = [];
  for (const block of blocks.filter((candidate) => candidate.row === row && !candidate.parkName)) {
    const isApartmentBuilding = random() < (row >= 7 && row <= 9 ? 0.6 : 0.15);
    const plotCount = isApartmentBuilding ? 3 : 6;
    const plotWidth = 0.84 / plotCount;
    for (let plot = 0; plot < plotCount; plot++) {
      const middle = 0.08 + plotWidth * (plot + 0.5);
      const halfWidth = plotWidth * (isApartmentBuilding ? 0.42 : 0.3 + random() * 0.09);
      const front = 0.14 + random() * 0.025;
      const back = front + 0.14 + random() * 0.09;
      const number = houses.length * 2 + (side === 'north' ? 1 : 2);
      const getPosition = (depth: number) =>
        convertToPosition(getBlockPoint(block.column, row, middle, getSouthward(depth)));
      houses.push({
        street,
        number,
        address: `${street} ${number}`,
        column: block.column,
        isApartmentBuilding,
        outline: createRectangle(
          block,
          [middle - halfWidth, middle + halfWidth],
          [getSouthward(front), getSouthward(back)],
        ),
        center: getPosition((front + back) / 2),
        streetPosition: getPosition(0),
      });
    }
  }
  return houses;
}

function createTrees({ column, row, parkName }: Block): Position[] {
  return createRange(1, parkName ? 26 : 7).map(() => {
    const southward = parkName ? 0.15 + random() * 0.7 : 0.44 + random() * 0.12;
    return convertToPosition(getBlockPoint(column, row, 0.1 + random() * 0.8, southward));
  });
}

function createFields(): Position[][] {
  const cells = createRange(-20, 28, 2).flatMap((column) =>
    createRange(-24, 33, 3).map((row) => ({ column, row })),
  );
  return cells
    .filter(({ column, row }) => column < 0 || column >= LAST_COLUMN || row < 0 || row >= LAST_ROW)
    .map(({ column, row }) =>
      closeRing([
        getGridPosition(column + 0.04, row + 0.06),
        getGridPosition(column + 1.96, row + 0.06),
        getGridPosition(column + 1.96, row + 2.94),
        getGridPosition(column + 0.04, row + 2.94),
      ]),
    );
}

const streets: Street[] = [
  ...ROW_STREET_NAMES.map((name) => ({ name, path: getRowPath(name, 'Westring', 'Ostring') })),
  ...COLUMN_STREET_NAMES.map((name) => ({
    name,
    path: getColumnPath(name, 'Am Waldrand', 'Uferstraße'),
  })),
].map((street) => ({ ...street, isMainRoad: MAIN_ROADS.includes(street.name) }));

const blocks = createRange(0, LAST_ROW - 1).flatMap((row) =>
  createRange(0, LAST_COLUMN - 1).map((column) => createBlock(column, row)),
);

/** A fictional town in Lower Saxony, identical on every run. */
export const town = {
  name: 'Lindenau',
  center: TOWN_CENTER,
  bounds: getPositionBounds(streets.flatMap((street) => street.path))!,
  streets,
  blocks,
  houses: ROW_STREET_NAMES.flatMap((street) => [
    ...createHouseRow(blocks, street, 'north'),
    ...createHouseRow(blocks, street, 'south'),
  ]),
  trees: blocks.flatMap(createTrees),
  fields: createFields(),
  /** The main roads continued into the countryside. */
  countryRoads: [
    createRange(-20, 30).map((column) => getGridPosition(column, 8)),
    createRange(-24, 36).map((row) => getGridPosition(5, row)),
  ],
  river: createRange(-20, 30, 0.25).map((column) =>
    getGridPosition(column, LAST_ROW + 1.1 + 0.4 * Math.sin(column * 0.9)),
  ),
};
