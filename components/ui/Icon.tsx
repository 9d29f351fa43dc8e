import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

import { getContentColor, type ContentColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={getContentColor(color)} />;
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tones[tone].tint,
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
