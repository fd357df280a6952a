import type { Tone } from '@/constants/theme';

const PASS_RATIO = 0.5;
const STRONG_RATIO = 0.8;

export function getScoreTone(awardedPoints: number, maxPoints: number): Tone {
  const ratio = awardedPoints / maxPoints;
  if (ratio >= STRONG_RATIO) return 'success';
  return ratio >= PASS_RATIO ? 'warning' : 'error';
}
