/** WGS84 degrees, in GeoJSON order. */
export type Position = [longitude: number, latitude: number];

export type PointGeometry = { type: 'Point'; coordinates: Position };
export type LineGeometry = { type: 'LineString'; coordinates: Position[] };
/** Closed rings: the outer ring first, then holes. */
export type PolygonGeometry = { type: 'Polygon'; coordinates: Position[][] };
export type Geometry = PointGeometry | LineGeometry | PolygonGeometry;

/** `west <= east` always holds; a longitude lies outside ±180 when the box crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}
