import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useLinkedName } from '@/hooks/useLinkedName';

import { formatFieldValue, isLabelledField, type LabelledField } from './formatFieldValue';

function FieldValue({ name, value }: { name: LabelledField; value: unknown }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: linkedName, isPending } = useLinkedName(name, value);
  if (isPending) return null;
  return (
    <View>
      <Text variant="caption" color="muted">
        {t(`sync.field.${name}`)}
      </Text>
      <Text selectable weight="semibold">
        {linkedName ?? formatFieldValue(name, value, formatter)}
      </Text>
    </View>
  );
}

interface FieldValuesProps {
  /** Who entered the values, and when. */
  caption: string;
  values: Record<string, unknown>;
}

/** One person's version of a row. Fields that users never see, such as ids, are left out. */
export function FieldValues({ caption, values }: FieldValuesProps) {
  return (
    <View className="gap-2 rounded-2xl border border-border px-3.5 py-3">
      <Text variant="caption" weight="semibold" color="primary">
        {caption}
      </Text>
      {Object.keys(values)
        .filter(isLabelledField)
        .map((name) => (
          <FieldValue key={name} name={name} value={values[name]} />
        ))}
    </View>
  );
}
