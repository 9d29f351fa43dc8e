import { seedDocuments } from '@/dev/testing/documentFixtures';
import { createSyncFixture } from '@/dev/testing/syncFixtures';
import type { EntityName } from '@/domain/entities';

import { deleteItems, iterateOutbox } from './outbox';
import {
  findServerRow,
  hasAcknowledgedPatches,
  storePulledDeletions,
  storePulledRows,
} from './patches';
import { findRow } from './rows';

async function createOfflineFixture() {
  const fixture = await createSyncFixture();
  const { db, store } = fixture.user;
  fixture.goOffline();
  return {
    ...fixture,
    findRecordedRow: (entity: EntityName, entityId: string) =>
      findServerRow(db, { entity, entityId })?.row,
    acknowledgeOutbox: () =>
      deleteItems(
        store,
        Array.from(iterateOutbox(db), ({ id }) => id),
      ),
  };
}

describe('a deletion', () => {
  it('records an unlinked row with its exact values', async () => {
    const { user, projectId, taskId, findRecordedRow } = await createOfflineFixture();
    const fields = { taskId, name: '["Süd"]', tags: ['a "b"'], lat: 52.123456789012346 };
    const [documentId = ''] = seedDocuments(user, projectId, [fields]);
    const expectedRow = findRow(user.db, 'document', documentId);

    user.writer.remove('task', taskId);

    expect(findRecordedRow('document', documentId)).toEqual(expectedRow);
  });

  it('records a feature with its geometry', async () => {
    const { user, featureId, findRecordedRow } = await createOfflineFixture();
    const expectedRow = findRow(user.db, 'feature', featureId);

    user.writer.remove('feature', featureId);

    expect(findRecordedRow('feature', featureId)).toEqual(expectedRow);
  });

  it("keeps the server's state of a row with an unsent edit", async () => {
    const { user, workPackageId, taskId, findRecordedRow } = await createOfflineFixture();
    user.writer.update('task', taskId, { title: 'Unsent' });

    user.writer.remove('workPackage', workPackageId);

    expect(findRecordedRow('task', taskId)).toMatchObject({ title: 'Dig' });
  });
});

describe('a pull', () => {
  it('replaces an acknowledged patch with the pulled row', async () => {
    const { user, taskId, getTask, acknowledgeOutbox } = await createOfflineFixture();
    user.writer.update('task', taskId, { title: 'Sent' });
    acknowledgeOutbox();

    storePulledRows(user.store, 'task', [{ ...getTask(), id: taskId, title: 'Renamed since' }]);

    expect(getTask()?.title).toBe('Renamed since');
  });

  it('forgets the acknowledged patch of a deleted row', async () => {
    const { user, projectId, taskId, acknowledgeOutbox } = await createOfflineFixture();
    user.writer.remove('task', taskId);
    acknowledgeOutbox();

    storePulledDeletions(user.store, 'task', [taskId]);

    expect(hasAcknowledgedPatches(user.db, projectId)).toBe(false);
  });
});
