import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { router } from 'expo-router';

import { tasks, features, units } from '@/db/schema';
import { PHONE_SIZE, createLine, createPoint, getOffsetPosition } from '@/dev/testing/mapFeatures';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import type { MapViewProps } from '@/device/map/types';
import type { EntityName, Fields, Role } from '@/domain/entities';

import { MapScreen } from './MapScreen';
import { showGapLayer } from './useMapLayers';

/** A project with the route "Birkenweg", its task, and the building "Birkenweg 12". */
async function createMapContext(role: Role) {
  const context = await createScreenContext(role);
  const { server, colleague, projectId, account } = context;
  const createRow = (entity: EntityName, values: Fields) =>
    server.rows.create(colleague, entity, projectId, values);
  const route = createRow('feature', {
    kind: 'route',
    name: 'Birkenweg',
    geometry: createLine([-40, 0], [40, 0]),
    lengthM: 80,
  });
  createRow('feature', {
    kind: 'object',
    objectType: 'building',
    name: 'Birkenweg 12',
    geometry: createPoint(0, 60),
  });
  const workPackageId = createRow('workPackage', { name: 'Civil works' }).id;
  createRow('task', {
    workPackageId,
    featureId: route.id,
    title: 'Lay duct',
    assigneeId: account.id,
  });
  await context.user.sync.syncNow();
  return { ...context, routeId: route.id };
}

type MapContext = Awaited<ReturnType<typeof createMapContext>>;

async function layOutMap() {
  const container = await screen.findByTestId('map-container');
  await fireEvent(container, 'layout', { nativeEvent: { layout: PHONE_SIZE } });
}

async function renderMap(context: MapContext) {
  await renderScreen(<MapScreen />, context);
  await layOutMap();
  await screen.findByRole('button', { name: 'Layers and legend' });
  return context;
}

async function openMap(role: Role) {
  return renderMap(await createMapContext(role));
}

function getMapProps() {
  return screen.getByTestId('map').props as MapViewProps;
}

function tapMap(eastM: number, northM: number) {
  return act(() => getMapProps().onPress?.(getOffsetPosition(eastM, northM)));
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

it('explains the gap layer until it is closed', async () => {
  const context = await createMapContext('viewer');
  showGapLayer(context.projectId);
  await renderMap(context);
  await screen.findByText('Red: no photo or scan');
  await pressButton('Close');
  expect(screen.queryByText('Red: no photo or scan')).toBeNull();
});

describe('the feature sheet', () => {
  it("leads to adding a feature's first file", async () => {
    const { projectId, routeId } = await openMap('field');
    await tapMap(0, 5);
    await pressButton(/No scans or documents/);
    expect(router.navigate).toHaveBeenCalledWith(
      `/projects/${projectId}/files?featureId=${routeId}`,
    );
  });

  it("leads a manager to adding a feature's first task", async () => {
    await openMap('manager');
    await tapMap(0, 60);
    await pressButton(/No tasks/);
    expect(router.navigate).toHaveBeenCalledWith(expect.stringContaining('task-form?featureId='));
  });

  it('opens a report for the tapped route', async () => {
    const { projectId, routeId } = await openMap('field');
    await tapMap(0, 5);
    await pressButton('Report');
    expect(router.navigate).toHaveBeenCalledWith(
      `/projects/${projectId}/report?featureId=${routeId}`,
    );
  });

  it('gives a viewer nothing to change', async () => {
    await openMap('viewer');
    await tapMap(0, 5);
    await screen.findByText('Lay duct');
    expect(screen.queryAllByRole('button', { name: /^(Report|Scan here|Edit feature)$/ })).toEqual(
      [],
    );
  });

  it('keeps the task of a deleted feature', async () => {
    const { user } = await openMap('manager');
    await tapMap(0, 5);
    await pressButton('Edit feature');
    await pressButton('Delete');
    await screen.findByText('Delete “Birkenweg”?');
    await pressButton('Delete');
    await waitFor(() => expect(getMapProps().shapes.lines).toEqual([]));
    expect(user.db.select().from(tasks).all()).toMatchObject([
      { title: 'Lay duct', featureId: null },
    ]);
  });

  it("adds a building's units in bulk", async () => {
    const { user } = await openMap('manager');
    await tapMap(0, 60);
    await pressButton(/No units yet/);
    await pressButton('Add units');
    await pressButton('Units per floor: more');
    await pressButton('Add 9 units');
    await screen.findAllByText('0 of 9 connected');
    expect(user.db.select().from(units).all()).toHaveLength(9);
  });
});

describe('drawing', () => {
  it('is not offered to a field user', async () => {
    await openMap('field');
    expect(screen.queryByRole('button', { name: 'Draw' })).toBeNull();
  });

  it('snaps to the end of an existing route', async () => {
    await openMap('manager');
    await pressButton('Draw');
    await tapMap(42, 2);
    expect(screen.getByText('1 point · joined to Birkenweg')).toBeOnTheScreen();
  });

  it('disables Finish while an outline crosses itself', async () => {
    await openMap('manager');
    await pressButton('Draw');
    await fireEvent.press(screen.getByRole('radio', { name: 'Area' }));
    await tapMap(-20, -20);
    await tapMap(20, -60);
    await tapMap(20, -20);
    await tapMap(-20, -60);
    expect(screen.getByText(/The outline crosses itself/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  it('records a walk without its inaccurate fixes', async () => {
    const { device } = await openMap('manager');
    await pressButton('Draw');
    await pressButton('Record by walking');
    for (const [northM, accuracyM] of [
      [0, 4],
      [300, 60],
      [20, 4],
    ] as const) {
      const [lon, lat] = getOffsetPosition(0, northM);
      await act(() => device.controls.emitFix({ lon, lat, accuracyM, timestamp: Date.now() }));
    }
    expect(screen.getByText('20 m')).toBeOnTheScreen();
  });

  it('saves an edit as a new feature if a colleague deleted the original', async () => {
    const { user, server, colleague, routeId } = await openMap('manager');
    await tapMap(20, 5);
    await pressButton('Edit feature');
    await pressButton('Edit shape');
    await screen.findByRole('button', { name: 'Finish' });
    await tapMap(70, -30);
    server.rows.remove(colleague, routeId);
    await act(() => user.sync.syncNow());
    await pressButton('Finish');
    await screen.findByRole('button', { name: 'Report' });
    expect(user.db.select().from(features).all()).toContainEqual(
      expect.objectContaining({
        name: 'Birkenweg',
        geometry: createLine([-40, 0], [40, 0], [70, -30]),
      }),
    );
  });
});

describe('the camera', () => {
  it('fits features that arrive before the user has touched the map', async () => {
    const { server, colleague, projectId, user } = await openMap('viewer');
    const pole = { kind: 'object', name: 'Distant pole', geometry: createPoint(3000, 0) };
    server.rows.create(colleague, 'feature', projectId, pole);
    await act(() => user.sync.syncNow());
    expect(await screen.findByLabelText('Distant pole')).toBeOnTheScreen();
  });
});

describe('layers', () => {
  it('shows only the features of my tasks', async () => {
    await openMap('field');
    await pressButton('Layers and legend');
    await fireEvent(screen.getByLabelText('Only my tasks'), 'valueChange', true);
    await waitFor(() => {
      expect(getMapProps().shapes.lines).toHaveLength(1);
      expect(screen.queryByLabelText('Birkenweg 12')).toBeNull();
    });
  });

  it('offers to try again when a feature cannot be read', async () => {
    const context = await createMapContext('field');
    context.user.db.run(sql`update features set geometry = 'x' || geometry`);
    await renderScreen(<MapScreen />, context);
    await layOutMap();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    context.user.db.run(sql`update features set geometry = substr(geometry, 2)`);

    await fireEvent.press(retryButton);
    await layOutMap();

    expect(await screen.findByLabelText('Birkenweg 12')).toBeOnTheScreen();
  });

  it('draws the features on the grid when offline', async () => {
    const { device } = await openMap('field');
    await act(() => device.controls.setNetwork('none'));
    await waitFor(() =>
      expect(getMapProps()).toMatchObject({
        basemap: { type: 'offline', tiles: null },
        shapes: { lines: [{ isDashed: true }] },
      }),
    );
  });
});

describe('with the location permission denied', () => {
  async function openMapWithoutLocation() {
    const context = await createMapContext('field');
    context.device.controls.permissions.location = 'blocked';
    await renderMap(context);
    await screen.findByText(/Location is off/);
    return context;
  }

  it('hides the location button', async () => {
    await openMapWithoutLocation();
    expect(screen.queryByRole('button', { name: 'My location' })).toBeNull();
  });

  it('links to the system settings', async () => {
    const { device } = await openMapWithoutLocation();
    await pressButton('Settings');
    expect(device.systemSettings.open).toHaveBeenCalled();
  });
});
