import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createSignedInServices } from '@/dev/testing/services';
import { createTestDevice } from '@/dev/testing/testDevice';

import { useProject } from './useProjects';
import { ServicesContext } from './useServices';
import { useProjectSyncStatus } from './useSync';

async function renderProjectHooks() {
  const fixture = await createSignedInServices({ device: createTestDevice() });
  const { device, services, projectId } = fixture;
  const { result } = await renderHook(
    () => ({ project: useProject(projectId).data, status: useProjectSyncStatus(projectId) }),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={{ device, services }}>
          <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      ),
    },
  );
  await waitFor(() => expect(result.current.status.state).toBe('synced'));
  return { ...fixture, result };
}

it('shows an offline edit at once, and counts it as waiting', async () => {
  const { device, user, projectId, result } = await renderProjectHooks();

  await act(async () => {
    device.controls.setNetwork('none');
    user.writer.update('project', projectId, { name: 'Pipe Lane East' });
  });

  await waitFor(() =>
    expect(result.current).toMatchObject({
      project: { name: 'Pipe Lane East' },
      status: { state: 'waiting', pendingCount: 1 },
    }),
  );
});

it('does not claim to be synced while the server answers with errors', async () => {
  const { server, user, result } = await renderProjectHooks();
  server.injectFault('/', { status: 503 });

  await act(() => user.sync.syncNow());

  expect(result.current.status.state).toBe('offline');
});

it('reports the progress of a first sync', async () => {
  const { server, user, colleague, projectId, membershipId, account, result } =
    await renderProjectHooks();
  server.rows.remove(colleague, membershipId);
  await act(() => user.sync.syncNow());
  server.rows.addMember(projectId, account, 'field');
  server.rows.pageSize = 2;
  server.injectFault('/sync', { delayUntil: Promise.resolve() }, 1);
  server.injectFault('/sync', 'dropRequest');

  await act(() => user.sync.syncNow());

  await waitFor(() => expect(result.current.status.firstSyncProgress).toBeGreaterThan(0));
  expect(result.current.status.firstSyncProgress).toBeLessThan(1);
});
