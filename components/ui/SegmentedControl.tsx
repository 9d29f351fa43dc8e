import { Pressable, View } from 'react-native';

import { useDevice } from '@/hooks/useServices';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A row of large radio buttons that share the width, and wrap only if their labels do not fit. */
export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const { haptics } = useDevice();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.notifySelection();
              onChange(option.value);
            }}
            className={`min-h-12 grow items-center justify-center rounded-control px-1 active:opacity-70 ${isSelected ? 'bg-ink' : 'bg-border/60'}`}
          >
            <Text
              variant="callout"
              weight="semibold"
              color={isSelected ? 'white' : 'ink'}
              className="min-w-11 text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
