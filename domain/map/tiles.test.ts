import { town } from '@/dev/town/town';

import { countTiles, getTileUrl, listTiles } from './tiles';

describe('tiles', () => {
  it('finds the XYZ tile of the Brandenburg Gate', () => {
    const bounds = { west: 13.3777, east: 13.3777, south: 52.5163, north: 52.5163 };
    expect(listTiles({ bounds, maxZoom: 15 }).at(-1)).toEqual({ z: 15, x: 17601, y: 10746 });
  });

  it('counts as many tiles as it lists', () => {
    const coverage = { bounds: town.bounds, maxZoom: 18 };
    expect(countTiles(coverage)).toBe(listTiles(coverage).length);
  });

  it('wraps columns at the antimeridian', () => {
    const bounds = { west: 179.9, east: 180.1, south: 0.1, north: 0.2 };
    expect(listTiles({ bounds, maxZoom: 10 }).map((tile) => tile.x)).toEqual([1023, 0]);
  });

  it('fills in a template in any order of placeholders', () => {
    expect(getTileUrl('/tiles/{z}/{y}/{x}?key=1', { z: 3, x: 4, y: 5 })).toBe('/tiles/3/5/4?key=1');
  });
});
