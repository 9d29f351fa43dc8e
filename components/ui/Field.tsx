import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldError({ message }: { message: string }) {
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon name="alert-circle" size={15} color="danger" />
      </View>
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** A label above a control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="callout" weight="semibold">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getFieldBoxClassName(hasError: boolean, isFocused = false): string {
  const validBorder = isFocused ? 'border-primary' : 'border-border';
  return `min-h-[52px] flex-row items-center rounded-control border bg-card ${hasError ? 'border-danger' : validBorder}`;
}
