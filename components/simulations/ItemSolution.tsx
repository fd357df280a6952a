import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerComparison } from '@/components/exercises/structured/AnswerComparison';
import { Markdown } from '@/components/markdown/Markdown';
import { Notice } from '@/components/ui/Notice';
import { EMPTY_ANSWER, isAnswered } from '@/domain/simulations/answers';
import type { ItemResult } from '@/domain/simulations/attemptSchemas';
import type { PaperItem } from '@/domain/simulations/paper';

import { FinalAnswerVerdict } from './FinalAnswerVerdict';

type Props = { item: PaperItem; result: ItemResult | undefined };

/** The student's answer with its verdict, beside the model answer. */
export function ItemSolution({ item, result }: Props): ReactElement {
  const { t } = useTranslation(['simulations', 'exercises']);
  const answer = result?.answer ?? EMPTY_ANSWER;
  const answerParts = [
    answer.text.trim(),
    answer.isOnPaper && t('exercises:structured.comparePaper'),
    !isAnswered(answer) && t('result.itemStatuses.blank'),
  ];

  return (
    <>
      {item.finalAnswer && result?.verdict && (
        <FinalAnswerVerdict
          input={answer.finalAnswer}
          answerKey={item.finalAnswer}
          verdict={result.verdict}
        />
      )}
      <Notice tone="info" icon={Lightbulb} title={t('review.method')}>
        <Markdown source={item.explanation} variant="body" />
      </Notice>
      <AnswerComparison
        answerText={answerParts.filter(Boolean).join('\n\n')}
        modelAnswer={item.modelAnswer}
      />
    </>
  );
}
