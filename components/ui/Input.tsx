import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, tones } from '@/constants/theme';

import { getFieldBoxClassName } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The minimum height of a multiline input. */
  minHeight?: number;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** The box of a text field, without a visible label. */
export function Input({
  label,
  invalid = false,
  leading,
  trailing,
  className = '',
  multiline,
  minHeight = multiline ? 96 : 50,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={`${getFieldBoxClassName(invalid, isFocused)} ${className}`}>
      {leading}
      <TextInput
        aria-label={label}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={tones.neutral.fill}
        cursorColor={tones.primary.fill}
        textAlignVertical={multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`max-h-48 min-w-0 flex-1 px-3.5 font-normal text-[16px] ${multiline ? 'py-4' : 'py-3'}`}
        style={{ minHeight, color: colors.ink, outlineWidth: 0, outlineStyle: 'solid' }}
        {...props}
      />
      {trailing}
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      leading={
        <View className="-mr-1 pl-3.5">
          <Icon name="search" color="muted" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="muted"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
