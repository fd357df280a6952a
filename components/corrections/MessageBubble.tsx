import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/components/ui/theme';
import { RADII, SPACING } from '@/constants/theme';
import type { TutorMessage } from '@/domain/corrections/correctionSchemas';

const TAIL_RADIUS = 5;

type Props = { author: TutorMessage['role']; text: string };

/** Memoized, because its screen renders on each keystroke of a question. */
export const MessageBubble = memo(function MessageBubble({ author, text }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles[author]]}>
      {author === 'user' ? (
        <AppText selectable color="onPrimary">
          {text}
        </AppText>
      ) : (
        <Markdown source={text} variant="body" />
      )}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  bubble: { paddingHorizontal: SPACING.lg, paddingVertical: 10, borderRadius: RADII.card },
  user: {
    maxWidth: '84%',
    alignSelf: 'flex-end',
    backgroundColor: colors.primary,
    borderBottomRightRadius: TAIL_RADIUS,
  },
  tutor: {
    width: '88%',
    backgroundColor: colors.surface,
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.border,
    borderWidth: 1,
  },
}));
