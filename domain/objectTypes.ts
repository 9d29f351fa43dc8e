/** The values of `feature.objectType` that have an icon and a translated name. Any other string is valid too. */
export const OBJECT_TYPES = [
  'point_of_presence',
  'cabinet',
  'splice_closure',
  'manhole',
  'house_connection',
  'building',
  'pole',
  'substation',
  'cable_joint',
  'valve',
  'hydrant',
  'pressure_regulator',
  'transfer_station',
  'gully',
  'street_light',
  'pit',
  'obstacle',
  'other',
] as const;

export type ObjectType = (typeof OBJECT_TYPES)[number];

const COMMON_TYPES: ObjectType[] = ['building', 'pit', 'obstacle', 'other'];

const TYPES_BY_SECTOR: Record<string, ObjectType[]> = {
  fibre: ['cabinet', 'splice_closure', 'manhole', 'house_connection', 'point_of_presence', 'pole'],
  civil: ['manhole', 'gully', 'street_light', 'pole'],
  power: ['cabinet', 'substation', 'cable_joint', 'pole', 'house_connection', 'street_light'],
  gas: ['valve', 'pressure_regulator', 'house_connection', 'manhole'],
  water: ['valve', 'hydrant', 'manhole', 'house_connection'],
  heat: ['valve', 'transfer_station', 'manhole', 'house_connection'],
  municipal: ['street_light', 'manhole', 'gully', 'hydrant', 'cabinet'],
};

/** The types offered when an object is drawn; the sector `other` gets all of them. */
export function getObjectTypes(sector: string): readonly ObjectType[] {
  const sectorTypes = TYPES_BY_SECTOR[sector];
  return sectorTypes ? [...sectorTypes, ...COMMON_TYPES] : OBJECT_TYPES;
}

export function isKnownObjectType(value: string | null | undefined): value is ObjectType {
  return OBJECT_TYPES.some((objectType) => objectType === value);
}
