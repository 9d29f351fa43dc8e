import { UNIT_STATUSES } from './entities';
import { countConnectedUnits, planUnits } from './units';

describe('building units', () => {
  it('counts installed and measured units as connected', () => {
    expect(countConnectedUnits(UNIT_STATUSES.map((status) => ({ status })))).toBe(2);
  });

  it('fills each floor from the lowest up', () => {
    const units = planUnits({ lowestFloor: -1, floorCount: 2, unitsPerFloor: 2 }, 'Unit', []);
    expect(units.map((unit) => unit.floor)).toEqual([-1, -1, 0, 0]);
  });

  it('continues after the highest existing number', () => {
    const layout = { lowestFloor: 0, floorCount: 1, unitsPerFloor: 1 };
    expect(planUnits(layout, 'Unit', ['Flat 7', 'Bakery'])).toEqual([{ floor: 0, name: 'Unit 8' }]);
  });
});
