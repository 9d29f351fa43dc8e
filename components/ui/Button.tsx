import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { getContentColor, Text } from './Text';

const VARIANTS = {
  filled: { background: 'bg-primary', color: 'white' },
  tinted: { background: 'bg-primary-tint', color: 'primary' },
  plain: { background: 'bg-transparent', color: 'primary' },
  neutral: { background: 'bg-neutral-tint', color: 'ink' },
  danger: { background: 'bg-danger-text', color: 'white' },
  dangerTinted: { background: 'bg-danger-tint', color: 'danger' },
} as const;

const SIZES = {
  large: 'min-h-[54px] gap-2 rounded-control px-3',
  small: 'min-h-11 gap-1.5 rounded-full px-4',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  className = '',
  'aria-label': accessibleName = label,
}: ButtonProps) {
  const { background, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center py-1.5 active:opacity-70 ${SIZES[size]} ${background} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {loading && <ActivityIndicator aria-hidden color={getContentColor(color)} />}
      {!loading && icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={color} />}
      <Text
        variant={size === 'large' ? 'headline' : 'callout'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
