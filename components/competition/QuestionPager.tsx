import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoubleTapGuard } from '@/components/exercises/DoubleTapGuard';
import { SharedHeaderLayout } from '@/components/exercises/SharedHeaderLayout';
import { Markdown } from '@/components/markdown/Markdown';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ProgressHeader } from '@/components/ui/ProgressHeader';
import { Screen } from '@/components/ui/Screen';
import type { CompetitionQuestion } from '@/domain/competition/competitionContracts';

type Props<Question> = {
  badgeLabel: string;
  questions: readonly Question[];
  questionIndex: number;
  /** Replaces "next" on the last question. */
  finalAction: { label: string; onPress: () => void };
  renderOptions: (question: Question) => ReactNode;
  onIndexChange: (questionIndex: number) => void;
  onClose: () => void;
};

/** Shows one question at a time, with buttons to the previous and the next one. */
export function QuestionPager<Question extends CompetitionQuestion>({
  badgeLabel,
  questions,
  questionIndex,
  finalAction,
  renderOptions,
  onIndexChange,
  onClose,
}: Props<Question>): ReactElement {
  const { t } = useTranslation('competition');
  const question = questions[questionIndex];
  if (!question) {
    throw new RangeError(
      `questionIndex must be below ${questions.length}, received ${questionIndex}`,
    );
  }
  const nextAction = { label: t('quiz.next'), onPress: () => onIndexChange(questionIndex + 1) };

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('quiz.previous')}
        isDisabled={questionIndex === 0}
        onPress={() => onIndexChange(questionIndex - 1)}
      />
      <Button {...(questionIndex === questions.length - 1 ? finalAction : nextAction)} />
    </ButtonRow>
  );

  return (
    <SharedHeaderLayout
      header={
        <ProgressHeader
          itemNumber={questionIndex + 1}
          itemCount={questions.length}
          onClose={onClose}
        />
      }
    >
      <DoubleTapGuard key={question.id} stepKey={question.id}>
        <Screen footer={footer}>
          <Badge label={badgeLabel} />
          <Markdown source={question.prompt} variant="prompt" />
          {renderOptions(question)}
        </Screen>
      </DoubleTapGuard>
    </SharedHeaderLayout>
  );
}
