import { type ComponentRef, type ReactElement, type ReactNode, useRef } from 'react';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { DoubleTapGuard } from '@/components/exercises/DoubleTapGuard';
import { FeedbackPanel, getFeedbackColor } from '@/components/exercises/FeedbackPanel';
import { Screen } from '@/components/ui/Screen';
import type { ExerciseResult } from '@/domain/exercises/gradeExercise';

/** What a map and a climogram question share. `result` is set once the answer is graded. */
export type GeographyQuestionProps = {
  attemptCount: number;
  result: ExerciseResult | undefined;
  feedbackNote?: string;
  onAnswer: (isCorrect: boolean, answerText: string) => void;
  onContinue: () => void;
};

type Props = GeographyQuestionProps & {
  children: ReactNode;
  /** The footer until the answer is graded. */
  actions?: ReactNode;
  /** Scrolls to the end of `children`, where the error text of the answer field is. */
  hasInputError?: boolean;
  feedbackTitle?: string;
  explanation: ReactNode;
};

/** Unlike `QuestionFrame`, keeps the figure in view, because the feedback refers to it. */
export function GeographyQuestionFrame({
  result,
  feedbackNote,
  feedbackTitle,
  explanation,
  actions,
  hasInputError = false,
  children,
  onContinue,
}: Props): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  function scrollToInputError(): void {
    if (hasInputError) scrollViewRef.current?.scrollToEnd();
  }

  const feedback = result && (
    <FeedbackPanel
      isCorrect={result.isCorrect}
      title={feedbackTitle}
      note={feedbackNote}
      onContinue={onContinue}
    >
      {explanation}
    </FeedbackPanel>
  );

  return (
    <DoubleTapGuard stepKey={result ? 'feedback' : 'question'}>
      <Screen
        footer={feedback ?? actions}
        footerColor={result && getFeedbackColor(result.isCorrect)}
        scrollViewProps={{ ref: scrollViewRef, onContentSizeChange: scrollToInputError }}
      >
        {children}
      </Screen>
    </DoubleTapGuard>
  );
}
