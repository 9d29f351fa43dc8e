import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createSignedInServices, getUserServices, launchServices } from '@/dev/testing/services';
import { waitUntil } from '@/dev/testing/syncFixtures';
import { town } from '@/dev/town/town';
import { GRID_TILE_BASE64 } from '@/device/map/gridTile';
import { getTilePath, listTiles } from '@/domain/map/tiles';

import type { TileSource } from './offlineAreas';

const TILE = Buffer.from(GRID_TILE_BASE64, 'base64');
const MAX_ZOOM = 16;
const tiles = listTiles({ bounds: town.bounds, maxZoom: MAX_ZOOM });

let respond: (response: ServerResponse) => void;
let requests: { url?: string; authorization?: string }[];
let source: TileSource;

const tileServer = createServer(({ url, headers }, response) => {
  requests.push({ url, authorization: headers.authorization });
  respond(response);
});

beforeAll(async () => {
  await once(tileServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = tileServer.address() as AddressInfo;
  const urlTemplate = `http://127.0.0.1:${port}/{z}/{x}/{y}.png`;
  source = { urlTemplate, attribution: 'Survey office', maxZoom: MAX_ZOOM };
});
beforeEach(() => {
  requests = [];
  respond = (response) => response.end(TILE);
});
afterAll(() => {
  tileServer.closeAllConnections();
  tileServer.close();
});

async function createArea() {
  const context = await createSignedInServices();
  const { projectId, device } = context;
  const { offlineAreas } = context.user;
  const areaId = offlineAreas.addArea(projectId, town.bounds, source);
  const directory = offlineAreas.getTileDirectory(projectId);
  return {
    ...context,
    offlineAreas,
    areaId,
    download: () => offlineAreas.downloadArea(projectId, areaId, source),
    getArea: () => offlineAreas.listAreas(projectId)[0],
    async countStoredTiles() {
      const sizes = await Promise.all(
        tiles.map((tile) => device.files.getSize(getTilePath(directory, tile))),
      );
      return sizes.filter((size) => size !== null).length;
    },
  };
}

describe('downloading an area', () => {
  it('stores every tile where the map reads it', async () => {
    const { download, getArea, countStoredTiles } = await createArea();
    await download();
    expect(await countStoredTiles()).toBe(tiles.length);
    expect(getArea()).toMatchObject({ state: 'ready', sizeBytes: tiles.length * TILE.length });
  });

  it('sends no access token to the tile source', async () => {
    await (await createArea()).download();
    expect(new Set(requests.map((request) => request.authorization))).toEqual(new Set([undefined]));
  });

  it('pauses with a reason when the connection drops', async () => {
    const { download, getArea } = await createArea();
    respond = (response) => response.destroy();
    await download();
    expect(getArea()).toMatchObject({ state: 'paused', problem: 'connection' });
  });

  it('resumes after a restart with only the missing tiles', async () => {
    const { download, countStoredTiles, device, server, projectId, areaId } = await createArea();
    respond = (response) => (requests.length > 8 ? response.destroy() : response.end(TILE));
    await download();
    requests = [];
    respond = (response) => response.end(TILE);

    const { offlineAreas } = getUserServices(await launchServices(device, server));
    await offlineAreas.downloadArea(projectId, areaId, source);

    expect(requests).toHaveLength(tiles.length - 8);
    expect(await countStoredTiles()).toBe(tiles.length);
  });

  it("does not store a captive portal's page as a tile", async () => {
    const { download, getArea, countStoredTiles } = await createArea();
    respond = (response) => response.end('<html>Please log in</html>');
    await download();
    expect([getArea()?.problem, await countStoredTiles()]).toEqual(['source', 0]);
  });

  it('completes when the source lacks a tile', async () => {
    const { download, getArea } = await createArea();
    respond = (response) => response.writeHead(requests.length === 1 ? 404 : 200).end(TILE);
    await download();
    expect(getArea()?.state).toBe('ready');
  });

  it('is not ready when the source has none of the tiles', async () => {
    const { download, getArea } = await createArea();
    respond = (response) => response.writeHead(404).end();
    await download();
    expect(getArea()).toMatchObject({ state: 'paused', problem: 'source' });
  });

  it('reports a full disk', async () => {
    const { download, getArea, device } = await createArea();
    device.controls.setDiskFull(true);
    await download();
    expect(getArea()?.problem).toBe('storage');
  });

  it('pauses while requests are unanswered', async () => {
    const { download, getArea, offlineAreas, areaId } = await createArea();
    respond = () => {};
    void download();
    await waitUntil(() => requests.length > 0);
    await offlineAreas.pauseArea(areaId);
    expect(getArea()).toMatchObject({ state: 'paused', problem: null });
  });

  it('refuses an area above the tile limit', async () => {
    const { offlineAreas, projectId } = await createArea();
    const country = { west: 6, south: 47, east: 15, north: 55 };
    expect(() => offlineAreas.addArea(projectId, country, source)).toThrow(RangeError);
  });
});

describe('removing tiles', () => {
  it('removes the tiles of a deleted area', async () => {
    const { download, offlineAreas, projectId, areaId, countStoredTiles } = await createArea();
    await download();
    await offlineAreas.deleteArea(projectId, areaId);
    expect(await countStoredTiles()).toBe(0);
  });

  it('keeps the tiles that another area covers', async () => {
    const { download, offlineAreas, projectId, areaId, countStoredTiles } = await createArea();
    const bounds = { ...town.bounds, east: town.center[0] };
    offlineAreas.addArea(projectId, bounds, source);
    await download();
    await offlineAreas.deleteArea(projectId, areaId);
    expect(await countStoredTiles()).toBe(listTiles({ bounds, maxZoom: MAX_ZOOM }).length);
  });

  it('leaves no tile when the member is removed during a download', async () => {
    const { download, getArea, countStoredTiles, server, colleague, membershipId, user } =
      await createArea();
    const heldResponses: ServerResponse[] = [];
    respond = (response) =>
      requests.length > 6 ? heldResponses.push(response) : response.end(TILE);
    const completion = download();
    await waitUntil(() => heldResponses.length === 6);

    server.rows.remove(colleague, membershipId);
    await user.sync.syncNow();
    heldResponses.forEach((response) => response.end(TILE));
    await completion;

    expect([getArea(), await countStoredTiles()]).toEqual([undefined, 0]);
  });
});
