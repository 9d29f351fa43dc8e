import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { FileKind } from '@/domain/documents/fileKind';
import type { Folder } from '@/domain/entities';

export const FOLDER_STYLES: Record<Folder, { icon: IconName; tone: Tone }> = {
  plans: { icon: 'map', tone: 'primary' },
  photos: { icon: 'images', tone: 'success' },
  minutes: { icon: 'reader', tone: 'warning' },
  reports: { icon: 'stats-chart', tone: 'danger' },
  scans: { icon: 'cube', tone: 'scan' },
};

export const FILE_ICONS: Record<FileKind, IconName> = {
  image: 'image-outline',
  pdf: 'document-text-outline',
  model: 'cube-outline',
  drawing: 'analytics-outline',
  gis: 'earth-outline',
  table: 'grid-outline',
  archive: 'archive-outline',
  text: 'reader-outline',
};
