import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { useDevice } from '@/hooks/useServices';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  count?: number;
  icon?: IconName;
  /** On a dark background the selected chip is blue instead of dark. */
  onDark?: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  selected = false,
  count,
  icon,
  onDark = false,
  role = 'button',
}: ChipProps) {
  const { haptics } = useDevice();
  const color = selected ? 'white' : 'ink';
  const selectedClassName = onDark ? 'border-primary bg-primary' : 'border-ink bg-ink';
  const text = count === undefined ? label : `${label} ${count}`;
  return (
    <Pressable
      role={role}
      aria-label={text}
      {...(role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
      onPress={() => {
        haptics.notifySelection();
        onPress();
      }}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${selected ? selectedClassName : 'border-border bg-card'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="callout" weight="semibold" color={color} numberOfLines={1}>
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

/** Scrolls horizontally from edge to edge; its parent is expected to have the gutter padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      {children}
    </ScrollView>
  );
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly (Option<Value> & { icon?: IconName })[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** A single choice whose options wrap onto further lines. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
