/** Limits `value` to `min`..`max`. A worklet, so that a gesture can call it on the UI thread. */
export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
