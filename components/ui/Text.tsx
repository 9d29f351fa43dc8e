import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  colors,
  fontFamilies,
  MAX_FONT_SCALE,
  tones,
  typeScale,
  type Tone,
} from '@/constants/theme';

export type TextVariant = keyof typeof typeScale;
export type TextWeight = keyof typeof fontFamilies;
export type ContentColor = Tone | 'ink' | 'muted' | 'white';

const DEFAULT_WEIGHTS: Record<TextVariant, TextWeight> = {
  figure: 'bold',
  display: 'bold',
  title: 'bold',
  heading: 'bold',
  headline: 'semibold',
  body: 'normal',
  callout: 'normal',
  caption: 'normal',
  micro: 'medium',
};

export function getContentColor(color: ContentColor): string {
  return color === 'ink' || color === 'muted' || color === 'white'
    ? colors[color]
    : tones[color].text;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: TextWeight;
  color?: ContentColor;
  /** Gives all digits one width, for figures that change or line up. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  color = 'ink',
  tabular = false,
  style,
  ...props
}: TextProps) {
  const { size, lineHeight, letterSpacing } = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          fontFamily: fontFamilies[weight],
          fontSize: size,
          lineHeight,
          letterSpacing,
          color: getContentColor(color),
        },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
