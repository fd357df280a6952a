import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOptionStatus, OptionButton } from '@/components/exercises/OptionButton';
import { Markdown } from '@/components/markdown/Markdown';
import { Notice } from '@/components/ui/Notice';
import type { CompetitionSolution } from '@/domain/competition/competitionContracts';

const OUTCOME_STYLES = {
  correct: { tone: 'success', icon: CircleCheck },
  incorrect: { tone: 'error', icon: CircleX },
  unanswered: { tone: 'info', icon: Lightbulb },
} as const;

function getOutcome({ answer, chosenOption }: CompetitionSolution): keyof typeof OUTCOME_STYLES {
  if (chosenOption === undefined) return 'unanswered';
  return chosenOption === answer ? 'correct' : 'incorrect';
}

export function SolutionOptions({ solution }: { solution: CompetitionSolution }): ReactElement {
  const { t } = useTranslation('competition');
  const { options, answer, chosenOption, feedback, explanation } = solution;
  const outcome = getOutcome(solution);

  return (
    <>
      {options.map((option, index) => (
        <OptionButton
          key={option}
          isDisabled
          text={option}
          index={index}
          status={getOptionStatus(option, answer, chosenOption ?? answer)}
        />
      ))}
      <Notice {...OUTCOME_STYLES[outcome]} title={t(`solutions.${outcome}`)}>
        {feedback !== undefined && <Markdown source={feedback} variant="body" color="errorText" />}
        <Markdown source={explanation} variant="body" />
      </Notice>
    </>
  );
}
