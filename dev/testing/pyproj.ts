import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Geometry } from '@/domain/geometry/types';

const SCRIPT = `
import json, sys
from pyproj import Geod

geod = Geod(ellps="WGS84")

def measure(geometry):
    if geometry["type"] == "LineString":
        return geod.line_length(*zip(*geometry["coordinates"]))
    outer, *holes = (abs(geod.polygon_area_perimeter(*zip(*ring))[0]) for ring in geometry["coordinates"])
    return outer - sum(holes)

print(json.dumps([measure(geometry) for geometry in json.load(sys.stdin)]))
`;

/** Each line's length in m or polygon's area in m², from pyproj in the server's environment. */
export function measureWithPyproj(geometries: Geometry[]): number[] {
  const output = execFileSync('poetry', ['run', 'python', '-c', SCRIPT], {
    cwd: path.resolve('server'),
    input: JSON.stringify(geometries),
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
