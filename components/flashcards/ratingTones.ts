import { TONES } from '@/constants/theme';

export const RATING_TONES = {
  again: TONES.error,
  hard: TONES.warning,
  good: TONES.success,
  easy: TONES.info,
};
