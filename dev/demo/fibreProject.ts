import { UNIT_STATUSES } from '@/domain/entities';
import { getPositionAlongLine } from '@/domain/geometry/geodesy';
import { closeRing } from '@/domain/geometry/positions';
import type { Position } from '@/domain/geometry/types';
import { createMeasurement } from '@/domain/scan/measurement';

import {
  convertToPosition,
  getGridPoint,
  getColumnPath,
  getJunction,
  getRowPath,
} from '../town/streetGrid';
import { town } from '../town/town';
import { createDocument, createRow, createRows } from './apiClient';
import { type DemoProject, getPastTimestamp } from './context';
import { createTextPdf } from './files';
import { createObjectPackage, type ObjectPlan } from './objects';
import { createRoutePackage, type RoutePlan, type RouteRows } from './routes';
import { createTrenchScan } from './scans';

const SCAN_CHAINAGE_M = 175;

const BACKBONE_ROUTES: RoutePlan[] = [
  {
    name: 'Bahnhofstraße',
    path: getColumnPath('Bahnhofstraße', 'Hauptstraße', 'Lindenallee'),
    taskTitle: 'Lay backbone duct',
    dueInDays: -30,
    work: { builtShare: 1, lastReportDaysAgo: 33 },
  },
  {
    name: 'Lindenallee west',
    path: getRowPath('Lindenallee', 'Bahnhofstraße', 'Goethestraße'),
    taskTitle: 'Connect cabinet 1',
    dueInDays: -24,
    work: { builtShare: 1, lastReportDaysAgo: 26 },
  },
];

const NORTH_ROUTES: RoutePlan[] = [
  {
    name: 'Lindenallee east',
    path: getRowPath('Lindenallee', 'Bahnhofstraße', 'Kirchstraße'),
    taskTitle: 'Lay duct bundle',
    dueInDays: 4,
    work: { builtShare: 0.75, lastReportDaysAgo: 1, missingPhotoIndex: 2 },
  },
  {
    name: 'Parkstraße',
    path: getRowPath('Parkstraße', 'Goethestraße', 'Kirchstraße'),
    taskTitle: 'Cross Parkstraße',
    dueInDays: -3,
    work: { builtShare: 0.4, lastReportDaysAgo: 6, isBlocked: true },
  },
  {
    name: 'Goethestraße',
    path: getColumnPath('Goethestraße', 'Lindenallee', 'Eichenweg'),
    taskTitle: 'Trench along Nordpark',
    dueInDays: -14,
    work: { builtShare: 1, lastReportDaysAgo: 17, missingPhotoIndex: 1 },
  },
  {
    name: 'Eichenweg',
    path: getRowPath('Eichenweg', 'Goethestraße', 'Kirchstraße'),
    taskTitle: 'Open trench, Eichenweg',
    dueInDays: 17,
  },
];

const SOUTH_ROUTES: RoutePlan[] = [
  {
    name: 'Ahornstraße',
    path: getRowPath('Ahornstraße', 'Bahnhofstraße', 'Kirchstraße'),
    taskTitle: 'Lay microduct, Ahornstraße',
    dueInDays: -8,
    work: { builtShare: 1, lastReportDaysAgo: 11, missingPhotoIndex: 4 },
  },
  {
    name: 'Birkenweg',
    path: getRowPath('Birkenweg', 'Goethestraße', 'Kirchstraße'),
    taskTitle: 'Open trench, Birkenweg',
    dueInDays: 24,
  },
];

function planCabinet(number: number, position: Position, progress: number): ObjectPlan {
  const name = `Cabinet ${number}`;
  const dueInDays = progress === 100 ? number * 4 - 28 : 12;
  return {
    name,
    objectType: 'cabinet',
    position,
    taskTitle: `Set up ${name}`,
    dueInDays,
    progress,
  };
}

const NETWORK_NODES: ObjectPlan[] = [
  {
    name: 'PoP Hauptstraße',
    objectType: 'point_of_presence',
    position: getJunction('Hauptstraße', 'Bahnhofstraße'),
    taskTitle: 'Equip the PoP',
    dueInDays: -35,
    progress: 100,
  },
  planCabinet(1, getJunction('Lindenallee', 'Goethestraße'), 100),
  planCabinet(2, getJunction('Ahornstraße', 'Kirchstraße'), 100),
  planCabinet(3, getJunction('Eichenweg', 'Kirchstraße'), 0),
  {
    name: 'Closure Lindenallee',
    objectType: 'splice_closure',
    position: getJunction('Lindenallee', 'Bahnhofstraße'),
    taskTitle: 'Splice 96 fibres',
    dueInDays: -1,
    progress: 50,
  },
];

function planHouseConnections(): ObjectPlan[] {
  return town.houses
    .filter(({ street }) => street === 'Ahornstraße' || street === 'Birkenweg')
    .filter(({ column, number }) => (column === 5 || column === 6) && number % 5 === 0)
    .map((house, index) => ({
      name: house.address,
      objectType: 'house_connection',
      position: house.center,
      taskTitle: `Connect ${house.address}`,
      dueInDays: house.street === 'Ahornstraße' ? -2 - (index % 6) : 30 + index,
      progress: house.street === 'Ahornstraße' ? 100 : 0,
    }));
}

async function createClusterArea({ projectId, manager }: DemoProject) {
  const corners = [
    getGridPoint(3.75, 2.5),
    getGridPoint(8.25, 2.5),
    getGridPoint(8.25, 7.5),
    getGridPoint(6, 8.5),
    getGridPoint(3.75, 8.5),
  ];
  const ring = closeRing(corners.map(convertToPosition));
  await createRow(manager, projectId, 'feature', {
    kind: 'area',
    name: 'Cluster Nordstadt',
    status: 'planned',
    geometry: { type: 'Polygon', coordinates: [ring] },
  });
}

async function createApartmentBuilding(project: DemoProject) {
  const house = town.houses.find(({ street, column }) => street === 'Lindenallee' && column === 6);
  if (!house) {
    throw new Error('The town has no house in Lindenallee at column 6.');
  }
  const [featureId] = await createObjectPackage(
    project,
    { name: 'In-building cabling', order: 5 },
    [
      {
        name: house.address,
        objectType: 'building',
        position: house.center,
        taskTitle: 'Install riser and outlets',
        dueInDays: 9,
        progress: 50,
      },
    ],
  );
  const units = Array.from({ length: 12 }, (_, index) => ({
    featureId,
    floor: Math.floor(index / 3),
    name: `Flat ${index + 1}`,
    status: UNIT_STATUSES[3 - Math.floor(index / 3.5)],
  }));
  await createRows(project.manager, project.projectId, 'unit', units);
}

async function createOfficeDocuments({ projectId, manager }: DemoProject) {
  const trenchPlan = await createTextPdf('Trench plan rev. C', [
    'Cover: 60 cm under pavements, 80 cm under carriageways.',
    'Bedding: 10 cm of sand below and above the duct bundle.',
    'Warning tape: 20 cm above the duct.',
  ]);
  const permit = await createTextPdf('Road works permit, Parkstraße', [
    'One lane may be closed on working days from 8:00 to 16:00.',
    'The footpath to Nordpark stays open at all times.',
  ]);
  const minutes = await createTextPdf('Site meeting, week 2', [
    'Present: Jana Weber, Tom Krüger, Petra Lang.',
    'Parkstraße waits for the grid operator.',
    'Birkenweg starts once Lindenallee is backfilled.',
  ]);
  await createDocument(manager, projectId, trenchPlan, { folder: 'plans', tags: ['north'] });
  await createDocument(manager, projectId, permit, { folder: 'plans', tags: ['permit', 'north'] });
  await createDocument(manager, projectId, minutes, { folder: 'minutes', tags: ['weekly'] });
}

/** Adds a scan of the open trench and a conversation to the route that is in progress. */
async function documentOpenRoute(
  { projectId, manager, crewLeader, viewer }: DemoProject,
  { plan, featureId, taskId }: RouteRows,
) {
  const [lon, lat] = getPositionAlongLine(plan.path, SCAN_CHAINAGE_M);
  const scanId = await createTrenchScan(crewLeader, projectId, {
    name: `${plan.name}, ${SCAN_CHAINAGE_M} m`,
    featureId,
    taskId,
    lat,
    lon,
    accuracyM: 4,
    capturedAt: getPastTimestamp(1),
  });
  const depth = createMeasurement('depth', [0.6, 0, -4], [-0.1, -0.6, -4]);
  await createRow(crewLeader, projectId, 'measurement', { scanId, ...depth });
  await createRow(viewer, projectId, 'comment', {
    taskId,
    body: 'The school bus stops at no. 24. Will the pavement be clear by Friday?',
  });
  await createRow(manager, projectId, 'comment', {
    taskId,
    body: 'Yes, we backfill that stretch on Thursday.',
  });
}

export async function fillFibreProject(project: DemoProject): Promise<void> {
  await createClusterArea(project);
  const [openRoute] = await createRoutePackage(
    project,
    { name: 'Civil works north', order: 0 },
    NORTH_ROUTES,
  );
  await createRoutePackage(project, { name: 'Civil works south', order: 1 }, SOUTH_ROUTES);
  await createRoutePackage(project, { name: 'Backbone', order: 2 }, BACKBONE_ROUTES);
  await createObjectPackage(project, { name: 'Cabinets and splicing', order: 3 }, NETWORK_NODES);
  await createObjectPackage(
    project,
    { name: 'House connections', order: 4 },
    planHouseConnections(),
  );
  await createApartmentBuilding(project);
  await createOfficeDocuments(project);
  if (openRoute) await documentOpenRoute(project, openRoute);
}
