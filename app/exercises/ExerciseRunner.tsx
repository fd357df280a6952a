import { type ComponentProps, type ReactElement, useState } from 'react';

import { RecordConflicts } from '@/app/sync/RecordConflicts';
import { ExerciseCorrectionOffer } from '@/app/corrections/ExerciseCorrectionOffer';
import { ExerciseCardButton } from '@/app/flashcards/ExerciseCardButton';
import { createLazyScreen } from '@/app/navigation/createLazyScreen';
import { ReportButton } from '@/app/reports/ReportButton';
import { ExerciseView } from '@/components/exercises/ExerciseView';
import { FeedbackActionContext } from '@/components/exercises/FeedbackActionContext';
import { SharedHeaderLayout } from '@/components/exercises/SharedHeaderLayout';
import { ProgressHeader } from '@/components/ui/ProgressHeader';
import type { ExerciseResult } from '@/domain/exercises/gradeExercise';
import type { ExerciseOutcome, OutcomesById } from '@/domain/records/exerciseSessionSchema';
import { HUMANITIES_SUBJECT_IDS } from '@/domain/subjects/subjectIds';
import { useExerciseAttempt } from '@/hooks/exercises/useExerciseAttempt';
import type { RunnerItem } from '@/hooks/exercises/useExerciseItems';
import { playSelectionHaptic } from '@/hooks/haptics';
import { findLesson } from '@/services/content/contentIndex';

import { EarlierAnswers } from './EarlierAnswers';
import { SavedTextProvider } from './SavedTextProvider';

const RecordedGeographyQuestion = createLazyScreen(
  async () => (await import('@/app/geography/RecordedGeographyQuestion')).RecordedGeographyQuestion,
);

type Props = {
  items: readonly RunnerItem[];
  /** The outcomes of a resumed run. Their exercises are not shown again. */
  savedOutcomesById?: OutcomesById;
  onOutcomesChange?: (outcomesById: OutcomesById) => void;
  onOpenLesson?: (lessonId: string) => void;
  onClose: () => void;
  /** Renders the screen that follows the last exercise, usually an `ExerciseSummary`. */
  renderSummary: (outcomes: ExerciseOutcome[]) => ReactElement;
};

function RecordedExercise(props: ComponentProps<typeof ExerciseView>): ReactElement {
  const attempt = useExerciseAttempt(props.exercise.id);
  const subject = findLesson(props.exercise.lessonId)?.subject;
  return (
    <SavedTextProvider exerciseId={props.exercise.id}>
      <ExerciseView
        {...props}
        {...attempt}
        hasPlainNumbers={subject && HUMANITIES_SUBJECT_IDS.includes(subject.id)}
        draftNotice={
          <>
            <RecordConflicts collection="drafts" recordId={props.exercise.id} />
            <EarlierAnswers exercise={props.exercise} attemptCount={attempt.attemptCount} />
          </>
        }
        correctionOffer={<ExerciseCorrectionOffer exerciseId={props.exercise.id} />}
        onSelectionChange={playSelectionHaptic}
        onResult={(result) => {
          attempt.onResult(result);
          props.onResult(result);
        }}
      />
    </SavedTextProvider>
  );
}

/** A whole screen that plays `items` in order and records each attempt. */
export function ExerciseRunner({
  items,
  savedOutcomesById,
  onOutcomesChange,
  onOpenLesson,
  onClose,
  renderSummary,
}: Props): ReactElement {
  const [ownOutcomesById, setOwnOutcomesById] = useState<OutcomesById>({});
  const outcomesById = { ...savedOutcomesById, ...ownOutcomesById };
  const exerciseIds = items.map(({ exercise }) => exercise.id);
  const pendingIds = exerciseIds.filter((id) => !(id in outcomesById));
  const [currentId, setCurrentId] = useState(pendingIds[0]);

  const item = items.find(({ exercise }) => exercise.id === currentId);
  if (!item) return renderSummary(exerciseIds.flatMap((id) => outcomesById[id] ?? []));
  const { exercise, figuresByPath } = item;

  function saveOutcome(outcome: ExerciseOutcome): void {
    const nextOutcomesById = { ...outcomesById, [exercise.id]: outcome };
    setOwnOutcomesById(nextOutcomesById);
    onOutcomesChange?.(nextOutcomesById);
  }

  function saveResult({ isCorrect }: ExerciseResult): void {
    saveOutcome(isCorrect ? 'correct' : 'incorrect');
  }

  function showNextExercise(): void {
    setCurrentId(pendingIds.find((id) => id !== exercise.id));
  }

  return (
    <SharedHeaderLayout
      header={
        <ProgressHeader
          itemNumber={items.indexOf(item) + 1}
          itemCount={items.length}
          onClose={onClose}
        />
      }
    >
      <FeedbackActionContext
        value={<ReportButton isIconOnly contentType="exercise" contentId={exercise.id} />}
      >
        {exercise.type === 'map' || exercise.type === 'climogram' ? (
          <RecordedGeographyQuestion
            key={exercise.id}
            question={exercise}
            onResult={saveResult}
            onContinue={showNextExercise}
          />
        ) : (
          <RecordedExercise
            key={exercise.id}
            exercise={exercise}
            figuresByPath={figuresByPath}
            mistakeAction={<ExerciseCardButton exercise={exercise} figuresByPath={figuresByPath} />}
            onResult={saveResult}
            onContinue={showNextExercise}
            onSkip={() => {
              saveOutcome('skipped');
              showNextExercise();
            }}
            onOpenLesson={onOpenLesson && (() => onOpenLesson(exercise.lessonId))}
          />
        )}
      </FeedbackActionContext>
    </SharedHeaderLayout>
  );
}
