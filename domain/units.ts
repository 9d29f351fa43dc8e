import type { UnitStatus } from './entities';

export interface UnitLayout {
  lowestFloor: number;
  floorCount: number;
  unitsPerFloor: number;
}

export const MAX_UNITS_PER_BATCH = 200;

/** A unit counts as connected from the moment that its outlet is installed. */
export function countConnectedUnits(units: { status: UnitStatus }[]): number {
  return units.filter(({ status }) => status === 'outlet_installed' || status === 'measured')
    .length;
}

/** Numbers the new units floor by floor, after the highest number in `existingNames`. */
export function planUnits(
  { lowestFloor, floorCount, unitsPerFloor }: UnitLayout,
  namePrefix: string,
  existingNames: string[],
): { floor: number; name: string }[] {
  const existingNumbers = existingNames.map((name) => Number(/\d{1,6}$/.exec(name)?.[0] ?? 0));
  const firstNumber = Math.max(0, ...existingNumbers) + 1;
  return Array.from({ length: floorCount * unitsPerFloor }, (_, index) => ({
    floor: lowestFloor + Math.floor(index / unitsPerFloor),
    name: `${namePrefix} ${firstNumber + index}`,
  }));
}
