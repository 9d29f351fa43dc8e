import { getTableColumns } from 'drizzle-orm';

import * as domain from '@/domain/entities';
import * as api from '@/services/api/generated/zod.gen';

import { getEntityTable } from '../entityTables';

it.each(domain.ENTITY_NAMES)('has a column for every field of the API row of %s', (entity) => {
  const rowSchema = api.zSyncChanges.shape[`${entity}s`].element;

  const columnNames = Object.keys(getTableColumns(getEntityTable(entity)));

  expect(columnNames).toEqual(expect.arrayContaining(Object.keys(rowSchema.shape)));
});

it.each([
  ['Entity', domain.ENTITY_NAMES, api.zEntity],
  ['Role', domain.ROLES, api.zRole],
  ['Sector', domain.SECTORS, api.zSector],
  ['ProjectStatus', domain.PROJECT_STATUSES, api.zProjectStatus],
  ['MembershipState', domain.MEMBERSHIP_STATES, api.zMembershipState],
  ['FeatureKind', domain.FEATURE_KINDS, api.zFeatureKind],
  ['FeatureStatus', domain.FEATURE_STATUSES, api.zFeatureStatus],
  ['UnitStatus', domain.UNIT_STATUSES, api.zUnitStatus],
  ['TaskStatus', domain.TASK_STATUSES, api.zTaskStatus],
  ['LayingMethod', domain.LAYING_METHODS, api.zLayingMethod],
  ['Surface', domain.SURFACES, api.zSurface],
  ['ReviewState', domain.REVIEW_STATES, api.zReviewState],
  ['Folder', domain.FOLDERS, api.zFolder],
  ['ScanFormat', domain.SCAN_FORMATS, api.zScanFormat],
  ['MeasurementKind', domain.MEASUREMENT_KINDS, api.zMeasurementKind],
  ['ExportKind', domain.EXPORT_KINDS, api.zExportKind],
  ['ExportState', domain.EXPORT_STATES, api.zExportState],
])("has the API's values of %s", (_name, values, schema) => {
  expect(new Set(values)).toEqual(new Set(schema.options));
});
