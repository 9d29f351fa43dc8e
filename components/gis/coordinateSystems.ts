export interface Crs {
  code: string;
  name: string;
}

export const WGS84: Crs = { code: 'EPSG:4326', name: 'WGS 84' };

/** Shipped with the app, so that an export can be requested without a connection. */
export const COMMON_SYSTEMS: readonly Crs[] = [
  { code: 'EPSG:25832', name: 'ETRS89 / UTM zone 32N' },
  { code: 'EPSG:25833', name: 'ETRS89 / UTM zone 33N' },
  { code: 'EPSG:4647', name: 'ETRS89 / UTM zone 32N (zE-N)' },
  { code: 'EPSG:5650', name: 'ETRS89 / UTM zone 33N (zE-N)' },
  { code: 'EPSG:31467', name: 'DHDN / Gauss-Krüger zone 3' },
  { code: 'EPSG:31468', name: 'DHDN / Gauss-Krüger zone 4' },
  { code: 'EPSG:27700', name: 'OSGB36 / British National Grid' },
  { code: 'EPSG:2157', name: 'IRENET95 / Irish Transverse Mercator' },
  { code: 'EPSG:2056', name: 'CH1903+ / LV95' },
  { code: 'EPSG:28992', name: 'Amersfoort / RD New' },
  { code: 'EPSG:2154', name: 'RGF93 v1 / Lambert-93' },
  WGS84,
];

/** The name of a common system, or `code` itself for any other. */
export function getCrsName(code: string): string {
  return COMMON_SYSTEMS.find((system) => system.code === code)?.name ?? code;
}
