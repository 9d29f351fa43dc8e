import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '@/constants/theme';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  className?: string;
  'aria-label'?: string;
  testID?: string;
}

/** Has no padding of its own. */
export function Card({ onPress, className = '', ...props }: CardProps) {
  if (!onPress) {
    return <View className={`rounded-card bg-card ${className}`} style={shadows.card} {...props} />;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`rounded-card bg-card active:opacity-80 ${className}`}
      style={shadows.card}
      {...props}
    />
  );
}
