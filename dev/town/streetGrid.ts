import { interpolatePoint, type PlanarPoint } from '@/domain/geometry/planar';
import type { Position } from '@/domain/geometry/types';

export const TOWN_CENTER: Position = [9.6184, 52.6412];

/** Streets that run from west to east, listed from north to south. */
export const ROW_STREET_NAMES = [
  'Am Waldrand',
  'Heideweg',
  'Tannenstraße',
  'Eichenweg',
  'Parkstraße',
  'Lindenallee',
  'Birkenweg',
  'Ahornstraße',
  'Hauptstraße',
  'Marktstraße',
  'Gerberstraße',
  'Mühlenweg',
  'Uferstraße',
] as const;

/** Streets that run from north to south, listed from west to east. */
export const COLUMN_STREET_NAMES = [
  'Westring',
  'Feldstraße',
  'Gartenstraße',
  'Schulstraße',
  'Goethestraße',
  'Bahnhofstraße',
  'Schillerstraße',
  'Kirchstraße',
  'Lessingstraße',
  'Rosenweg',
  'Ostring',
] as const;

export type RowStreetName = (typeof ROW_STREET_NAMES)[number];
export type ColumnStreetName = (typeof COLUMN_STREET_NAMES)[number];

const BLOCK_WIDTH_M = 132;
const BLOCK_HEIGHT_M = 88;
const ROTATION_RADIANS = (14 * Math.PI) / 180;
const METERS_PER_LATITUDE_DEGREE = 111_280;
const METERS_PER_LONGITUDE_DEGREE = 67_690;

/** Metres east and north of the centre. The grid is bent so that no two blocks are congruent. */
export function getGridPoint(column: number, row: number): PlanarPoint {
  const x = (column - 5) * BLOCK_WIDTH_M + 22 * Math.sin(row * 0.5) + 12 * Math.sin(column * 1.7);
  const y = (6 - row) * BLOCK_HEIGHT_M + 20 * Math.sin(column * 0.55) + 4 * Math.sin(row * 2.1);
  const cosine = Math.cos(ROTATION_RADIANS);
  const sine = Math.sin(ROTATION_RADIANS);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** A location in a block; `eastward` and `southward` run from 0 to 1 between its streets' axes. */
export function getBlockPoint(
  column: number,
  row: number,
  eastward: number,
  southward: number,
): PlanarPoint {
  return interpolatePoint(
    interpolatePoint(getGridPoint(column, row), getGridPoint(column + 1, row), eastward),
    interpolatePoint(getGridPoint(column, row + 1), getGridPoint(column + 1, row + 1), eastward),
    southward,
  );
}

export function convertToPosition([eastM, northM]: PlanarPoint): Position {
  return [
    Number((TOWN_CENTER[0] + eastM / METERS_PER_LONGITUDE_DEGREE).toFixed(7)),
    Number((TOWN_CENTER[1] + northM / METERS_PER_LATITUDE_DEGREE).toFixed(7)),
  ];
}

export function getJunction(rowStreet: RowStreetName, columnStreet: ColumnStreetName): Position {
  const column = COLUMN_STREET_NAMES.indexOf(columnStreet);
  return convertToPosition(getGridPoint(column, ROW_STREET_NAMES.indexOf(rowStreet)));
}

function sliceInclusive<Name>(names: readonly Name[], first: Name, last: Name): Name[] {
  const firstIndex = names.indexOf(first);
  const lastIndex = names.indexOf(last);
  const slice = names.slice(Math.min(firstIndex, lastIndex), Math.max(firstIndex, lastIndex) + 1);
  return firstIndex <= lastIndex ? slice : slice.reverse();
}

/** The axis of a west-east street between two cross streets, in either direction. */
export function getRowPath(street: RowStreetName, from: ColumnStreetName, to: ColumnStreetName) {
  return sliceInclusive(COLUMN_STREET_NAMES, from, to).map((cross) => getJunction(street, cross));
}

/** The axis of a north-south street between two cross streets, in either direction. */
export function getColumnPath(street: ColumnStreetName, from: RowStreetName, to: RowStreetName) {
  return sliceInclusive(ROW_STREET_NAMES, from, to).map((cross) => getJunction(cross, street));
}
