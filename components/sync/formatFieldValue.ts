import { isLinkField } from '@/db/queries/linkedNames';
import { measureGeometry } from '@/domain/geometry/geodesy';
import { getOutline } from '@/domain/geometry/positions';
import { geometrySchema } from '@/domain/geometry/validation';
import { i18n } from '@/i18n';
import { sync } from '@/i18n/en/sync';
import type { Formatter } from '@/i18n/format';

export type LabelledField = keyof typeof sync.field;

/** The translation key under which the values of an enum field are listed. */
const ENUM_KEYS: Partial<Record<LabelledField, string>> = {
  status: 'common.status',
  reviewState: 'common.status',
  sector: 'common.sector',
  role: 'common.role',
  folder: 'common.folder',
  objectType: 'map.objectType',
};

export function isLabelledField(name: string): name is LabelledField {
  return Object.hasOwn(sync.field, name);
}

function formatGeometry(value: unknown, { formatArea, formatLength, formatNumber }: Formatter) {
  const { data: geometry } = geometrySchema.safeParse(value);
  if (!geometry) return i18n.t('sync.value.unavailable');
  if (geometry.type === 'Point') {
    const [longitude, latitude] = geometry.coordinates;
    return `${formatNumber(latitude, 6)}° / ${formatNumber(longitude, 6)}°`;
  }
  const { lengthM, areaM2 } = measureGeometry(geometry);
  const isArea = geometry.type === 'Polygon';
  const count = getOutline(geometry).length - (isArea ? 1 : 0);
  const size = isArea ? formatArea(areaM2 ?? 0) : formatLength(lengthM ?? 0);
  return `${size} · ${i18n.t('sync.value.points', { count })}`;
}

function formatNumberField(name: LabelledField, value: number, formatter: Formatter): string {
  if (name === 'progress') return formatter.formatPercent(value);
  if (name === 'areaM2') return formatter.formatArea(value);
  return name.endsWith('M') ? formatter.formatLength(value, 2) : formatter.formatNumber(value, 2);
}

/** A link field is passed here only if its row was not found. */
export function formatFieldValue(
  name: LabelledField,
  value: unknown,
  formatter: Formatter,
): string {
  if (name === 'geometry') return formatGeometry(value, formatter);
  if (typeof value === 'number') return formatNumberField(name, value, formatter);

  const text = Array.isArray(value) ? value.join(', ') : String(value ?? '');
  if (text === '') return i18n.t('sync.value.empty');
  if (isLinkField(name)) return i18n.t('sync.value.unavailable');
  if (name.endsWith('Date')) return formatter.formatDate(text);

  const enumKey = ENUM_KEYS[name];
  const label: unknown =
    enumKey && i18n.getResource(formatter.language, 'translation', `${enumKey}.${text}`);
  return typeof label === 'string' ? label : text;
}
