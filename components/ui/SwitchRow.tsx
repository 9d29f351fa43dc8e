import { Switch } from 'react-native';

import { colors, tones } from '@/constants/theme';

import { ListRow, type ListRowProps } from './List';

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing' | 'action'> {
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          thumbColor={colors.white}
          trackColor={{ false: colors.track, true: tones.primary.fill }}
          ios_backgroundColor={colors.track}
        />
      }
      {...rowProps}
    />
  );
}
