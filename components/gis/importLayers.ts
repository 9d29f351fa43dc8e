import { getPositionBounds } from '@/domain/geometry/bounds';
import type { Bounds, Position } from '@/domain/geometry/types';
import type { ImportLayer } from '@/hooks/useImports';
import type { ImportColumn } from '@/services/api/generated';

type TotalName = 'featureCount' | 'routeCount' | 'areaCount' | 'objectCount' | 'totalLengthM';

export function sumLayers(layers: ImportLayer[], totalName: TotalName): number {
  return layers.reduce((sum, layer) => sum + layer[totalName], 0);
}

export function getLayerBounds(layers: ImportLayer[]): Bounds | null {
  const corners = layers.flatMap(({ bounds }) => {
    const [west = 0, south = 0, east = 0, north = 0] = bounds ?? [];
    return bounds ? [[west, south] as Position, [east, north] as Position] : [];
  });
  return corners.length > 0 ? getPositionBounds(corners) : null;
}

/** The columns of any of `layers`, each with the sample value of the first layer that has it. */
export function listColumns(layers: ImportLayer[]): ImportColumn[] {
  const columnsByName = new Map<string, ImportColumn>();
  for (const column of layers.flatMap((layer) => layer.columns)) {
    if (!columnsByName.has(column.name)) columnsByName.set(column.name, column);
  }
  return [...columnsByName.values()];
}

/** The columns that identify each row in all of `layers`. */
export function listIdColumns(layers: ImportLayer[]): ImportColumn[] {
  return listColumns(layers).filter(({ name }) =>
    layers.every((layer) =>
      layer.columns.some((column) => column.name === name && column.isUnique),
    ),
  );
}
