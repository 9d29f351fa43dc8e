import { getColumnPath, getJunction, getRowPath } from '../town/streetGrid';
import type { DemoProject } from './context';
import { createObjectPackage } from './objects';
import { createRoutePackage } from './routes';

export async function fillWaterProject(project: DemoProject): Promise<void> {
  await createRoutePackage(project, { name: 'Water main', order: 0 }, [
    {
      name: 'Mühlenweg',
      path: getRowPath('Mühlenweg', 'Schulstraße', 'Bahnhofstraße'),
      taskTitle: 'Replace main DN 150',
      dueInDays: 14,
      work: { builtShare: 0.6, lastReportDaysAgo: 2 },
    },
    {
      name: 'Bahnhofstraße south',
      path: getColumnPath('Bahnhofstraße', 'Mühlenweg', 'Marktstraße'),
      taskTitle: 'Lay main DN 100',
      dueInDays: 40,
    },
  ]);
  await createObjectPackage(project, { name: 'Fittings', order: 1 }, [
    {
      name: 'Gate valve 1',
      objectType: 'valve',
      position: getJunction('Mühlenweg', 'Schulstraße'),
      taskTitle: 'Install gate valve',
      dueInDays: -5,
      progress: 100,
    },
    {
      name: 'Hydrant Marktstraße',
      objectType: 'hydrant',
      position: getJunction('Marktstraße', 'Bahnhofstraße'),
      taskTitle: 'Renew hydrant',
      dueInDays: 45,
      progress: 0,
    },
  ]);
}

export async function fillHeatProject(project: DemoProject): Promise<void> {
  await createRoutePackage(project, { name: 'Supply line', order: 0 }, [
    {
      name: 'Gartenstraße',
      path: getColumnPath('Gartenstraße', 'Hauptstraße', 'Birkenweg'),
      taskTitle: 'Lay twin pipe DN 80',
      dueInDays: 90,
    },
    {
      name: 'Birkenweg west',
      path: getRowPath('Birkenweg', 'Gartenstraße', 'Schulstraße'),
      taskTitle: 'Connect the school',
      dueInDays: 120,
    },
  ]);
}
