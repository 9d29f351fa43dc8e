import { View } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

interface ProgressBarProps {
  /** 0 to 100. */
  percent: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  percent,
  label,
  tone = percent >= 100 ? 'success' : 'primary',
  height = 6,
}: ProgressBarProps) {
  const clampedPercent = Math.min(Math.max(percent, 0), 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedPercent)}
      className="overflow-hidden rounded-full bg-neutral-tint"
      style={{ height }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${clampedPercent}%`, backgroundColor: tones[tone].fill }}
      />
    </View>
  );
}
