import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PickerFieldProps extends FieldProps {
  /** The chosen value as text. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a sheet or dialog that `onPress` opens. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const isClearable = Boolean(text) && onClear !== undefined;
  return (
    <Field {...fieldProps}>
      <View className={getFieldBoxClassName(Boolean(error))}>
        <Pressable
          role="button"
          aria-label={text ? `${label}, ${text}` : label}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          className={`min-h-[50px] flex-1 flex-row items-center gap-2 pl-3.5 active:opacity-60 ${isClearable ? '' : 'pr-3.5'}`}
        >
          <Text color={text ? 'ink' : 'muted'} numberOfLines={2} className="flex-1">
            {text || (placeholder ?? t('common.select'))}
          </Text>
          {!isClearable && <Icon name={icon} size={18} color="muted" />}
        </Pressable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="muted"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
