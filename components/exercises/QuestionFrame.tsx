import {
  type ComponentRef,
  memo,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Markdown } from '@/components/markdown/Markdown';
import { Badge } from '@/components/ui/Badge';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import type { Exercise } from '@/domain/exercises/exerciseSchema';

import { DoubleTapGuard } from './DoubleTapGuard';
import { FeedbackPanel, getFeedbackColor } from './FeedbackPanel';
import { MATH_CARET_CLEARANCE } from './math/MathAnswerField';
import type { QuestionProps } from './questionProps';

/** The frame renders on each keystroke; the prompt must not. */
const MemoizedMarkdown = memo(Markdown);

type Props = QuestionProps<Exercise> & {
  /** The answer controls. */
  children: ReactNode;
  /** The footer until the answer is graded. */
  actions?: ReactNode;
  feedbackTitle?: string;
  /** Markdown about this answer, shown before the explanation. */
  answerFeedback?: string;
  /** Scrolls to the answer before it is graded. */
  isAutoScrollEnabled?: boolean;
  /** Changes when a tap replaces the controls under the finger, before the answer is graded. */
  stepKey?: string;
  /** The view that must stay visible above the feedback. Defaults to the start of `children`. */
  answerRef?: RefObject<View | null>;
};

function hasMathField(exercise: Exercise): boolean {
  if (exercise.type === 'fillInBlank') return exercise.blanks.some(({ kind }) => kind !== 'text');
  return exercise.type === 'structured' && exercise.finalAnswer !== undefined;
}

/** The layout that all exercise types share: prompt, answer controls, then actions or feedback. */
export function QuestionFrame({
  exercise,
  figuresByPath,
  result,
  children,
  actions,
  feedbackTitle,
  answerFeedback,
  feedbackNote,
  mistakeAction,
  isAutoScrollEnabled = false,
  stepKey = 'question',
  answerRef,
  onContinue,
  onOpenLesson,
}: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const controlsRef = useRef<View>(null);

  const shouldScroll = result !== undefined || isAutoScrollEnabled;

  // Also runs on the scroll view's layout, which changes when the feedback takes part of its height.
  const scrollToAnswer = useCallback((): void => {
    if (!contentRef.current || !shouldScroll) return;
    const answerView = answerRef?.current ?? controlsRef.current;
    answerView?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SPACING.sm }),
    );
  }, [answerRef, shouldScroll]);

  useEffect(scrollToAnswer, [scrollToAnswer, stepKey]);

  const feedback = result && (
    <FeedbackPanel
      isCorrect={result.isCorrect}
      title={feedbackTitle}
      note={feedbackNote}
      mistakeAction={mistakeAction}
      onOpenLesson={onOpenLesson}
      onContinue={onContinue}
    >
      {answerFeedback !== undefined && (
        <Markdown
          source={answerFeedback}
          variant="body"
          color="errorText"
          figuresByPath={figuresByPath}
        />
      )}
      <Markdown source={exercise.explanation} variant="body" figuresByPath={figuresByPath} />
    </FeedbackPanel>
  );

  return (
    <DoubleTapGuard stepKey={result ? 'feedback' : stepKey}>
      <Screen
        footer={feedback ?? actions}
        footerColor={result && getFeedbackColor(result.isCorrect)}
        caretClearance={hasMathField(exercise) ? MATH_CARET_CLEARANCE : undefined}
        scrollViewProps={{ ref: scrollViewRef, onLayout: scrollToAnswer }}
      >
        <View ref={contentRef} collapsable={false} style={styles.column}>
          <Badge label={t(`types.${exercise.type}`)} />
          <MemoizedMarkdown
            source={exercise.prompt}
            variant={exercise.type === 'structured' ? 'reading' : 'prompt'}
            figuresByPath={figuresByPath}
          />
          <View ref={controlsRef} collapsable={false} style={styles.column}>
            {children}
          </View>
        </View>
      </Screen>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
});
