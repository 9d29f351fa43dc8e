import { useState } from 'react';

/** Returns `value`, or the last non-null value that this component received. */
export function useLastDefined<Value extends object>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
