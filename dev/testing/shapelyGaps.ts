import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Position } from '@/domain/geometry/types';

// Shares no code or method with the app: an azimuthal equidistant projection, GEOS's linear
// referencing, and gaps as a set difference on a number line.
const SCRIPT = `
import json, sys
from pyproj import Proj
from shapely import LineString, Point, get_parts, unary_union

def find_gaps(case):
    lon, lat = case["line"][0]
    project = Proj(proj="aeqd", lon_0=lon, lat_0=lat, ellps="WGS84")
    route = LineString([project(*vertex) for vertex in case["line"]])
    chainages = [route.project(Point(project(*photo))) for photo in case["photos"]]
    reach = case["intervalM"] / 2
    covered = unary_union([LineString([(at - reach, 0), (at + reach, 0)]) for at in chainages])
    start, end = (0, route.length) if case["isBuilt"] else (min(chainages), max(chainages))
    uncovered = LineString([(start, 0), (end, 0)]).difference(covered)
    gaps = sorted(part.bounds[::2] for part in get_parts(uncovered) if part.length >= 1)
    locate = lambda at: project(*route.interpolate(at).coords[0], inverse=True)
    return [{"startM": a, "endM": b, "start": locate(a), "end": locate(b)} for a, b in gaps]

print(json.dumps([find_gaps(case) for case in json.load(sys.stdin)]))
`;

export interface GapCase {
  line: Position[];
  photos: Position[];
  intervalM: number;
  isBuilt: boolean;
}

export interface ReferenceGap {
  startM: number;
  endM: number;
  start: Position;
  end: Position;
}

/** Each case's gaps, from shapely and pyproj in the server's environment. */
export function findGapsWithShapely(cases: GapCase[]): ReferenceGap[][] {
  const output = execFileSync('poetry', ['run', 'python', '-c', SCRIPT], {
    cwd: path.resolve('server'),
    input: JSON.stringify(cases),
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
