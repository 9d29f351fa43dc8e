export const ROLES = ['manager', 'field', 'viewer'] as const;
export const SECTORS = [
  'fibre',
  'civil',
  'power',
  'gas',
  'water',
  'heat',
  'municipal',
  'other',
] as const;
export const PROJECT_STATUSES = ['planning', 'active', 'done', 'archived'] as const;
export const MEMBERSHIP_STATES = ['invited', 'active'] as const;
export const FEATURE_KINDS = ['area', 'route', 'object'] as const;
export const FEATURE_STATUSES = ['planned', 'in_progress', 'built', 'documented'] as const;
export const UNIT_STATUSES = ['planned', 'cable_laid', 'outlet_installed', 'measured'] as const;
export const TASK_STATUSES = ['open', 'in_progress', 'blocked', 'done'] as const;
export const LAYING_METHODS = [
  'open_trench',
  'micro_trench',
  'ploughing',
  'directional_drilling',
  'moling',
  'existing_duct',
  'aerial',
] as const;
export const SURFACES = ['asphalt', 'paving', 'concrete', 'gravel', 'unpaved'] as const;
export const REVIEW_STATES = ['pending', 'approved', 'returned'] as const;
export const FOLDERS = ['plans', 'photos', 'minutes', 'reports', 'scans'] as const;
export const SCAN_FORMATS = ['usdz', 'glb', 'photoset'] as const;
export const MEASUREMENT_KINDS = ['distance', 'depth'] as const;
export const EXPORT_KINDS = ['zip', 'geojson', 'geopackage', 'shapefile'] as const;
export const EXPORT_STATES = ['queued', 'running', 'done', 'failed'] as const;

export type Role = (typeof ROLES)[number];
export type Sector = (typeof SECTORS)[number];
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type MembershipState = (typeof MEMBERSHIP_STATES)[number];
export type FeatureKind = (typeof FEATURE_KINDS)[number];
export type FeatureStatus = (typeof FEATURE_STATUSES)[number];
export type UnitStatus = (typeof UNIT_STATUSES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type LayingMethod = (typeof LAYING_METHODS)[number];
export type Surface = (typeof SURFACES)[number];
export type ReviewState = (typeof REVIEW_STATES)[number];
export type Folder = (typeof FOLDERS)[number];
export type ScanFormat = (typeof SCAN_FORMATS)[number];
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];
export type ExportKind = (typeof EXPORT_KINDS)[number];
export type ExportState = (typeof EXPORT_STATES)[number];

/** Entities that the outbox writes. Parents precede the entities that refer to them. */
export const ENTITY_NAMES = [
  'project',
  'membership',
  'feature',
  'unit',
  'workPackage',
  'task',
  'fieldReport',
  'comment',
  'document',
  'scan',
  'measurement',
  'export',
] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];
export type Operation = 'create' | 'update' | 'delete';
export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';
export type FilePurpose = 'document' | 'import' | 'export';

/** Field values of a row or payload whose entity is known only at run time. */
export type Fields = Record<string, unknown>;
