/** Design tokens. tailwind.config.js turns them into the NativeWind theme. */

/** `fill` is for shapes, `text` for text and icons on white or on `tint`. */
export const tones = {
  primary: { fill: '#2F6DAA', text: '#24578A', tint: '#E6F0FA' },
  success: { fill: '#12A06B', text: '#0B7350', tint: '#E8F7F0' },
  warning: { fill: '#D17F00', text: '#9A5B05', tint: '#FFF6E3' },
  danger: { fill: '#E0453A', text: '#B4271D', tint: '#FDECEB' },
  neutral: { fill: '#687485', text: '#5B6878', tint: '#EEF2F7' },
  scan: { fill: '#7C4DDB', text: '#6D3FD0', tint: '#F2EDFD' },
} as const;

export type Tone = keyof typeof tones;

export const colors = {
  page: '#F5F7FA',
  card: '#FFFFFF',
  white: '#FFFFFF',
  ink: '#14202E',
  muted: tones.neutral.text,
  border: '#DFE5EC',
  track: '#8994A3',
  night: '#0D141D',
  scrim: 'rgba(20, 32, 46, 0.45)',
  duct: '#F2A024',
} as const;

/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const fontFamilies = {
  normal: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typeScale = {
  figure: { size: 34, lineHeight: 40, letterSpacing: -0.9 },
  display: { size: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { size: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { size: 19, lineHeight: 24, letterSpacing: -0.4 },
  headline: { size: 17, lineHeight: 22, letterSpacing: -0.3 },
  body: { size: 16, lineHeight: 22, letterSpacing: -0.2 },
  callout: { size: 15, lineHeight: 21, letterSpacing: -0.15 },
  caption: { size: 13, lineHeight: 18, letterSpacing: -0.05 },
  micro: { size: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

export const radii = { control: 12, card: 18, cover: 21, sheet: 26 } as const;

/** Passed as `style`, because `boxShadow` renders the same on Android and iOS. */
export const shadows = {
  card: { boxShadow: '0 3px 12px rgba(20, 32, 46, 0.06)' },
  raised: { boxShadow: '0 2px 8px rgba(20, 32, 46, 0.12)' },
  floating: { boxShadow: '0 6px 24px rgba(20, 32, 46, 0.16)' },
} as const;

export const GUTTER = 16;
export const TRANSITION_DURATION_MS = 220;
export const MAX_FONT_SCALE = 1.6;
