import { View } from 'react-native';

import { Text, type ContentColor } from './Text';

export interface Figure {
  label: string;
  value: string;
  color?: ContentColor;
}

export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  return (
    <View className="flex-row">
      {figures.map(({ label, value, color }, index) => (
        <View key={label} className={`flex-1 ${index > 0 ? 'border-l border-border pl-3.5' : ''}`}>
          <Text variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
          <Text
            variant="headline"
            weight="bold"
            color={color}
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
