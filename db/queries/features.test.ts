import { createPoint } from '@/dev/testing/mapFeatures';
import { createSignedInServices } from '@/dev/testing/services';

import { findFeature, getAsBuiltValues, searchFeatures } from './features';

async function createFeatures(...names: string[]) {
  const { user, projectId } = await createSignedInServices();
  const featureIds = names.map((name) =>
    user.writer.create('feature', projectId, { kind: 'object', name, geometry: createPoint(0, 0) }),
  );
  const searchNames = (text: string) =>
    searchFeatures(user.db, projectId, text, 10).map((feature) => feature.name);
  return { ...user, projectId, featureId: featureIds[0]!, searchNames };
}

describe('searchFeatures', () => {
  it('ignores the case of umlauts', async () => {
    const { searchNames } = await createFeatures('Übergabe Mühlenstraße', 'Birkenweg');
    expect(searchNames('übergabe MÜHLENstraße')).toEqual(['Übergabe Mühlenstraße']);
  });

  it.each(['*', '?', '[', '%'])('treats %s as text', async (character) => {
    const { searchNames } = await createFeatures(`NVt ${character}1`, 'NVt 21');
    expect(searchNames(character)).toEqual([`NVt ${character}1`]);
  });

  it('sorts house numbers by value', async () => {
    const { searchNames } = await createFeatures('Birkenweg 10', 'Birkenweg 2');
    expect(searchNames('')).toEqual(['Birkenweg 2', 'Birkenweg 10']);
  });
});

describe('getAsBuiltValues', () => {
  it('takes each value from the latest report that has it', async () => {
    const { db, writer, projectId, featureId } = await createFeatures('Pit');
    writer.create('fieldReport', projectId, {
      featureId,
      capturedAt: '2027-01-04T08:00:00Z',
      depthM: 0.4,
      surface: 'asphalt',
    });
    writer.create('fieldReport', projectId, {
      featureId,
      capturedAt: '2027-01-05T08:00:00Z',
      depthM: 0.6,
    });
    expect(getAsBuiltValues(db, findFeature(db, featureId)!)).toEqual({
      depthM: 0.6,
      surface: 'asphalt',
      layingMethod: null,
    });
  });
});
