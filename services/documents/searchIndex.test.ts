import { randomUUID } from 'node:crypto';

import { listDocumentsByIds } from '@/db/queries/documents';
import type { Document } from '@/db/types';
import { seedDocuments } from '@/dev/testing/documentFixtures';
import { createSignedInServices } from '@/dev/testing/services';
import type { Folder } from '@/domain/entities';

import { SlicedReader } from '../evaluation/slicedReader';
import { buildSearchIndex, MAX_RESULT_COUNT, searchDocuments } from './searchIndex';

async function createFixture(rows: Partial<Document>[]) {
  const { user, projectId } = await createSignedInServices();
  seedDocuments(user, projectId, rows);
  const controller = new AbortController();
  const reader = new SlicedReader(user.db, controller.signal);
  const index = await buildSearchIndex(reader, projectId);
  const runSearch = (text: string, folder?: Folder) =>
    searchDocuments(reader, index, { text, folder });
  async function findNames(text: string, folder?: Folder) {
    const { ids } = await runSearch(text, folder);
    return listDocumentsByIds(user.db, ids).map(({ document }) => document.name);
  }
  return { controller, runSearch, findNames };
}

test.each([
  ['MÜHLENWEG', 'Mühlenweg.pdf'],
  ['muehlenweg', 'Mühlenweg.pdf'],
  ['muhl', 'Mühlenweg.pdf'],
  ['mü', 'Muehlenweg.pdf'],
  ['öl', 'O\u0308l.pdf'],
  ['fuss', 'Fuß.pdf'],
  ['straße', 'Parkstrasse.pdf'],
  ['plan', 'Trassenplan.pdf'],
  ['trnech', 'Trench.pdf'],
  ['genemigung', 'Genehmigung.pdf'],
  ['xenehmigunx', 'Genehmigung.pdf'],
  ['gexehxigxng', 'Genehmigung.pdf'],
  ['east linden', 'Lindenallee_east.pdf'],
  ['kvz 12', 'KVz12.pdf'],
])('finds "%s" in %s', async (text, name) => {
  const { findNames } = await createFixture([{ name }, { name: 'Other.pdf' }]);
  expect(await findNames(text)).toEqual([name]);
});

test('combines a word of the name with a tag', async () => {
  const { findNames } = await createFixture([
    { name: 'Plan A.pdf', tags: ['north'] },
    { name: 'Plan B.pdf', tags: ['south'] },
  ]);
  expect(await findNames('plan north')).toEqual(['Plan A.pdf']);
});

test('allows no typo in a number', async () => {
  const { findNames } = await createFixture([{ name: 'Duct 1204.pdf' }, { name: 'Duct 1205.pdf' }]);
  expect(await findNames('duct 1204')).toEqual(['Duct 1204.pdf']);
});

test('ranks a whole word before a part of a word, and that before a typo', async () => {
  const names = ['Trench.pdf', 'Microtrench.pdf', 'Trenhc.pdf'];
  const { findNames } = await createFixture(names.map((name) => ({ name })));
  expect(await findNames('trench')).toEqual(names);
});

test('searches one folder', async () => {
  const { findNames } = await createFixture([
    { name: 'North plan.pdf' },
    { name: 'North meeting.pdf', folder: 'minutes' },
  ]);
  expect(await findNames('north', 'minutes')).toEqual(['North meeting.pdf']);
});

test('leaves out other projects and the further photos of a series', async () => {
  const { findNames } = await createFixture([
    { projectId: randomUUID() },
    { scanId: randomUUID() },
  ]);
  expect(await findNames('plan')).toEqual([]);
});

test('finds nothing for punctuation alone', async () => {
  const { findNames } = await createFixture([{}]);
  expect(await findNames('.*%')).toEqual([]);
});

test('counts all matches and returns the best', async () => {
  const { runSearch } = await createFixture(Array.from({ length: 250 }, () => ({})));
  const { ids, totalCount } = await runSearch('plan');
  expect([ids.length, totalCount]).toEqual([MAX_RESULT_COUNT, 250]);
});

test('stops when its signal is aborted', async () => {
  const { runSearch, controller } = await createFixture([{}]);
  controller.abort();
  await expect(runSearch('plan')).rejects.toThrow('aborted');
});
