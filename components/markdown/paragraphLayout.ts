import type { AccessibilityProps } from 'react-native';

import type { ColorToken, TextVariant } from '@/constants/theme';
import type { TextAlignment } from '@/domain/markdown/markdownTypes';

import type { Span } from './spans';
import type { TextMetrics } from './textMetrics';

/** The props of `TextFlow` and `WordFlow`, the two layouts of a paragraph. */
export type ParagraphLayoutProps = {
  spans: readonly Span[];
  variant: TextVariant;
  color: ColorToken;
  align: TextAlignment;
  metrics: TextMetrics;
  accessibilityProps: AccessibilityProps;
};

/** An inline formula up to this width shrinks to fit a narrower column. A wider one scrolls. */
export const MAX_UNSCROLLED_FORMULA_WIDTH = 300;
