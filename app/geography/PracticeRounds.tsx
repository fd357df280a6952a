import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseRunner } from '@/app/exercises/ExerciseRunner';
import { ExerciseSummary } from '@/components/exercises/ExerciseSummary';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { pickRound } from '@/domain/geography/practice';
import type { GeographyQuestion } from '@/domain/geography/questionTypes';
import { useInitialSelection } from '@/hooks/exercises/useInitialSelection';
import { selectProgressById } from '@/store/geography/selectors';

type Props = { questions: readonly GeographyQuestion[]; onClose: () => void };

function Round({
  questions,
  onClose,
  onNextRound,
}: Props & { onNextRound: () => void }): ReactElement {
  const { t } = useTranslation('geography');
  const round = useInitialSelection((state) => pickRound(questions, selectProgressById(state)));
  const nextStep = {
    title: t('nextRound.title'),
    label: t('nextRound.label'),
    onPress: onNextRound,
  };
  return (
    <ExerciseRunner
      items={round.map((exercise) => ({ exercise }))}
      onClose={onClose}
      renderSummary={(outcomes) => (
        <ExerciseSummary outcomes={outcomes} nextStep={nextStep} onClose={onClose} />
      )}
    />
  );
}

/** Plays rounds of `questions`, which is empty when a link names an unknown layer or station. */
export function PracticeRounds({ questions, onClose }: Props): ReactElement {
  const [roundIndex, setRoundIndex] = useState(0);
  if (questions.length === 0) {
    return (
      <Screen>
        <NotFoundState onBack={onClose} />
      </Screen>
    );
  }
  return (
    <Round
      key={roundIndex}
      questions={questions}
      onClose={onClose}
      onNextRound={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
