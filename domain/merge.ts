import type { Fields } from './entities';

/** The server recomputes these from `geometry`, so they conflict only when it does. */
const GEOMETRY_MEASURES = ['lengthM', 'areaM2'];

/** Deep equality of JSON values. Key order is ignored and undefined equals null. */
export function isEqualJson(left: unknown, right: unknown): boolean {
  if ((left ?? null) === (right ?? null)) return true;
  if (!isContainer(left) || !isContainer(right)) return false;
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every((key) => isEqualJson(left[key], right[key]))
  );
}

function isContainer(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

export function pickFields(row: Fields, names: string[]): Fields {
  return Object.fromEntries(names.map((name) => [name, row[name] ?? null]));
}

export function omitFields(row: Fields, names: string[]): Fields {
  return Object.fromEntries(Object.entries(row).filter(([name]) => !names.includes(name)));
}

export function getChangedFields(original: Fields, changes: Fields): Fields {
  return Object.fromEntries(
    Object.entries(changes).filter(([name, value]) => !isEqualJson(original[name], value)),
  );
}

/** Three-way merge: a field conflicts when both sides changed it from `base` to different values. */
export function findConflictingFields(base: Fields, mine: Fields, theirs: Fields): string[] {
  const names = Object.keys(mine).filter(
    (name) => !isEqualJson(theirs[name], base[name]) && !isEqualJson(theirs[name], mine[name]),
  );
  const measures = names.includes('geometry')
    ? GEOMETRY_MEASURES.filter((name) => name in mine)
    : [];
  return [...names.filter((name) => !GEOMETRY_MEASURES.includes(name)), ...measures];
}
