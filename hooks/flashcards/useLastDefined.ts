import { useState } from 'react';

/**
 * Returns `value` or, once it becomes undefined, its last defined value. A screen then keeps its
 * content and typed text when its record is deleted, here or on another device.
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
