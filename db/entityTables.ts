import type { EntityName } from '@/domain/entities';

import * as schema from './schema';
import type { TableName } from './types';

export const ENTITY_TABLE_NAMES = {
  project: 'projects',
  membership: 'memberships',
  feature: 'features',
  unit: 'units',
  workPackage: 'workPackages',
  task: 'tasks',
  fieldReport: 'fieldReports',
  comment: 'comments',
  document: 'documents',
  scan: 'scans',
  measurement: 'measurements',
  export: 'exportJobs',
} as const satisfies Record<EntityName, TableName>;

export const TABLES = { ...schema };

export function getEntityTable(entity: EntityName) {
  return TABLES[ENTITY_TABLE_NAMES[entity]];
}
