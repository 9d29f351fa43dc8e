import { Pressable } from 'react-native';

import { shadows } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import type { ContentColor } from './Text';

const VARIANTS = {
  raised: { background: 'bg-card', color: 'ink' },
  plain: { background: 'bg-transparent', color: 'ink' },
  tinted: { background: 'bg-primary-tint', color: 'primary' },
  filled: { background: 'bg-primary', color: 'white' },
  dark: { background: 'bg-ink', color: 'white' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ContentColor;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = VARIANTS[variant].color,
  disabled = false,
  className = '',
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${VARIANTS[variant].background} ${disabled ? 'opacity-40' : ''} ${className}`}
      style={variant === 'raised' ? shadows.raised : undefined}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={color} />
    </Pressable>
  );
}
