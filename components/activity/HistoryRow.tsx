import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatFieldValue,
  isLabelledField,
  type LabelledField,
} from '@/components/sync/formatFieldValue';
import { Icon, Text } from '@/components/ui';
import type { HistoryEntry } from '@/db/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useLinkedName } from '@/hooks/useLinkedName';
import { useUserName } from '@/hooks/useUserName';

/** Their values are too long to quote in a line. */
const UNQUOTED_FIELDS: LabelledField[] = ['description', 'geometry'];

function useValueText(field: LabelledField, value: unknown): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: linkedName, isPending } = useLinkedName(field, value);
  if (value === null) return t('common.none');
  return isPending ? '' : (linkedName ?? formatFieldValue(field, value, formatter));
}

function FieldChange({ field, from, to }: { field: LabelledField; from: unknown; to: unknown }) {
  const { t } = useTranslation();
  const values = {
    field: t(`sync.field.${field}`),
    from: useValueText(field, from),
    to: useValueText(field, to),
  };
  return (
    <Text variant="caption" weight="medium">
      {UNQUOTED_FIELDS.includes(field)
        ? t('activity.fieldEdited', values)
        : t('activity.fieldChange', values)}
    </Text>
  );
}

interface HistoryRowProps {
  userId: string | null;
  occurredAt: string;
  /** Absent for the creation of the task or feature. */
  changes?: HistoryEntry['changes'];
}

export function HistoryRow({ userId, occurredAt, changes }: HistoryRowProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const name = useUserName(userId);
  const action = t(changes ? 'activity.changed' : 'activity.created', { name });
  return (
    <View className="flex-row gap-2.5 px-3.5 py-1">
      <View className="w-9 items-center">
        <Icon name={changes ? 'swap-horizontal' : 'add-circle-outline'} size={18} color="muted" />
      </View>
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {`${action} · ${formatDayAndTime(occurredAt)}`}
        </Text>
        {Object.entries(changes ?? {}).map(
          ([field, change]) =>
            isLabelledField(field) && <FieldChange key={field} field={field} {...change} />,
        )}
      </View>
    </View>
  );
}
