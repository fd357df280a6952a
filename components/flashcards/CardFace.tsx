import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import type { MarkdownOptions } from '@/components/markdown/markdownContext';
import { Badge } from '@/components/ui/Badge';
import { createStyleHook } from '@/components/ui/theme';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import type { ReviewStep } from '@/domain/flashcards/reviewSession';

const MAX_SHORT_TEXT_LENGTH = 110;
const MAX_CENTERED_TEXT_LENGTH = 280;

function getTextLayout(source: string): Pick<MarkdownOptions, 'variant' | 'align'> {
  if (source.length > MAX_CENTERED_TEXT_LENGTH) return { variant: 'reading', align: 'left' };
  return { variant: source.length > MAX_SHORT_TEXT_LENGTH ? 'prompt' : 'heading', align: 'center' };
}

type Props = { step: ReviewStep; side: 'front' | 'back'; onPress?: () => void };

/** One side of a card. The back repeats the question above the answer. */
export function CardFace({ step: { card, isRepeat }, side, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['flashcards', 'common']);
  const { pack, textFormat, figuresByPath } = card;
  const textOptions = { textFormat, figuresByPath };
  const packLabel = pack.subjectId
    ? `${t(`common:subjects.${pack.subjectId}`)} · ${pack.title}`
    : pack.title;

  return (
    <View style={styles.face}>
      <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.scrollContent}>
        {/* A touch shortcut only: as a button, it would hide its text from screen readers. */}
        <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.content}>
          <View style={styles.badges}>
            <Badge label={packLabel} />
            {isRepeat && <Badge tone="warning" icon={RotateCcw} label={t('review.repeat')} />}
          </View>
          {side === 'back' && (
            <>
              <Markdown
                {...textOptions}
                source={card.front}
                color="textSecondary"
                align={getTextLayout(card.front).align}
              />
              <View style={styles.divider} />
            </>
          )}
          <Markdown {...textOptions} {...getTextLayout(card[side])} source={card[side]} />
        </Pressable>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  face: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    boxShadow: SHADOWS.card,
  },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
  badges: { alignItems: 'center', gap: SPACING.sm },
  divider: {
    width: 48,
    height: 2,
    alignSelf: 'center',
    marginVertical: SPACING.xs,
    backgroundColor: colors.border,
  },
}));
