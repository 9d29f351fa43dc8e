import type { ImportLayer } from '@/hooks/useImports';

import { getLayerBounds, listColumns, listIdColumns } from './importLayers';

function createLayer(uniquenessByColumn: Record<string, boolean>, bounds: number[] | null = null) {
  const columns = Object.entries(uniquenessByColumn).map(([name, isUnique]) => ({
    name,
    isUnique,
    sampleValue: '1',
  }));
  return { columns, bounds } as ImportLayer;
}

test('lists a column that two layers share once', () => {
  const columns = listColumns([createLayer({ id: true }), createLayer({ id: true, dn: false })]);

  expect(columns.map(({ name }) => name)).toEqual(['id', 'dn']);
});

test('offers only columns that are unique in every layer as ids', () => {
  const columns = listIdColumns([
    createLayer({ id: true, name: true, code: true }),
    createLayer({ id: true, name: false }),
  ]);

  expect(columns.map(({ name }) => name)).toEqual(['id']);
});

test('joins the bounds of the layers that have features', () => {
  const layers = [
    createLayer({}, [9, 52, 10, 53]),
    createLayer({}),
    createLayer({}, [8, 52.5, 9, 54]),
  ];

  expect(getLayerBounds(layers)).toEqual({ west: 8, south: 52, east: 10, north: 54 });
});
