import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/components/ui/theme';
import { FONT_FAMILIES } from '@/constants/theme';
import type { TextSegment } from '@/domain/search/excerpts';

type Props = ComponentProps<typeof AppText> & { segments: readonly TextSegment[] };

export function HighlightedText({ segments, ...textProps }: Props): ReactElement {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) => (
        <Text key={index} style={isMatch && styles.match}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = createStyleHook((colors) => ({
  match: {
    fontFamily: FONT_FAMILIES.semibold,
    color: colors.warningText,
    backgroundColor: colors.warningContainer,
  },
}));
