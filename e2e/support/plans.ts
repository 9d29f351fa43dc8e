import type { Page } from '@playwright/test';

import { getRowPath, type RowStreetName } from '@/dev/town/streetGrid';

import { pickFiles } from './controls';

export interface PlanFile {
  name: string;
  text: string;
}

/** One route along each street, and a last row without geometry. */
export function createGeoJsonPlan(streets: RowStreetName[]): PlanFile {
  const routes = streets.map((street) => ({
    type: 'Feature',
    properties: { name: street, code: street.slice(0, 3) },
    geometry: { type: 'LineString', coordinates: getRowPath(street, 'Schulstraße', 'Kirchstraße') },
  }));
  const note = { type: 'Feature', properties: { name: 'Planner’s note' }, geometry: null };
  const collection = { type: 'FeatureCollection', features: [...routes, note] };
  return { name: 'Plan north.geojson', text: JSON.stringify(collection) };
}

/** In ETRS89 / UTM zone 32N, as German Excel saves it. */
export const CABINET_TABLE: PlanFile = {
  name: 'Cabinets.csv',
  text: 'Name;X;Y\r\nCabinet 7;541850,5;5832520,25\r\nCabinet 8;541990,0;5832600,75\r\n',
};

export const ADDRESS_TABLE: PlanFile = {
  name: 'Addresses.csv',
  text: 'Street;Town\r\nLindenallee;Lindenau\r\n',
};

export async function choosePlan(page: Page, buttonName: string, plan: PlanFile): Promise<void> {
  const file = { name: plan.name, mime: 'text/plain', bytes: Buffer.from(plan.text) };
  await pickFiles(page.getByRole('button', { name: buttonName }), [file]);
}
