import { View } from 'react-native';

import { tones } from '@/constants/theme';

import { Text } from './Text';

/** Not amber, green or red, which read as a status beside a status pill. */
const AVATAR_TONES = ['primary', 'scan', 'neutral'] as const;

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return `${letters[0]}${letters.length > 1 ? letters.at(-1) : ''}`.toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'primary';
  return (
    <View
      role="img"
      aria-label={name}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tones[tone].tint }}
    >
      <Text
        weight="bold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
