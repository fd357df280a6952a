import type { ColorToken } from '@/constants/theme';
import type { SyllogismLine } from '@/domain/logic/syllogism';

/** Ties each line of a syllogism to what it draws in the diagram. */
export const LINE_COLORS: Record<SyllogismLine, ColorToken> = {
  major: 'primaryText',
  minor: 'warningText',
  conclusion: 'textPrimary',
};
