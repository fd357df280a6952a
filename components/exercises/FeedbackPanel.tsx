import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { SlideInView } from '@/components/ui/SlideInView';
import { type ColorToken, MAX_CHROME_FONT_SCALE, SPACING } from '@/constants/theme';

import { FeedbackActionContext } from './FeedbackActionContext';

/** The share of the window's height beyond which the explanation scrolls. */
const MAX_EXPLANATION_HEIGHT_RATIO = 0.22;

/** Returns the `footerColor` of the `Screen` whose footer is a `FeedbackPanel`. */
export function getFeedbackColor(isCorrect: boolean): ColorToken {
  return isCorrect ? 'successContainer' : 'errorContainer';
}

type Props = {
  isCorrect: boolean;
  /** Replaces the default verdict. */
  title?: string;
  /** The explanation. */
  children?: ReactNode;
  /** Says when the exercise returns. */
  note?: string;
  mistakeAction?: ReactNode;
  onOpenLesson?: () => void;
  onContinue: () => void;
};

export function FeedbackPanel({
  isCorrect,
  title,
  children,
  note,
  mistakeAction,
  onOpenLesson,
  onContinue,
}: Props): ReactElement {
  const { t } = useTranslation(['exercises', 'common']);
  const { height } = useWindowDimensions();
  const action = useContext(FeedbackActionContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const verdict = title ?? t(isCorrect ? 'feedback.correct' : 'feedback.incorrect');
  const color = isCorrect ? 'successText' : 'errorText';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(verdict);
  }, [verdict]);

  return (
    <SlideInView style={styles.panel}>
      <View style={styles.row}>
        <Icon icon={isCorrect ? CircleCheck : CircleX} color={color} size={26} />
        <AppText
          role="heading"
          variant="subheading"
          color={color}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.rowText}
        >
          {verdict}
        </AppText>
        {onOpenLesson && (
          <Button
            variant="text"
            size="compact"
            label={t('feedback.openLesson')}
            onPress={onOpenLesson}
            style={styles.lessonLink}
          />
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        persistentScrollbar
        onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
        style={{ maxHeight: height * MAX_EXPLANATION_HEIGHT_RATIO }}
        contentContainerStyle={styles.panel}
      >
        {children}
      </ScrollView>
      {note !== undefined && (
        <View style={styles.row}>
          <Icon icon={RotateCcw} color={color} size={14} />
          <AppText
            variant="caption"
            color={color}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.rowText}
          >
            {note}
          </AppText>
        </View>
      )}
      <ButtonRow>
        {!isCorrect && mistakeAction}
        <Button label={t('common:continue')} onPress={onContinue} />
      </ButtonRow>
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowText: { flex: 1 },
  action: { marginVertical: -SPACING.sm, marginLeft: SPACING.xs, marginRight: -SPACING.sm },
  lessonLink: { maxWidth: '50%', marginVertical: -SPACING.sm, marginRight: -SPACING.md },
});
