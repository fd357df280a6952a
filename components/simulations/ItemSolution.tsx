import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerComparison } from '@/components/exercises/structured/AnswerComparison';
import { TypedAnswerField } from '@/components/exercises/TypedAnswerField';
import { Markdown } from '@/components/markdown/Markdown';
import { Notice } from '@/components/ui/Notice';
import { EMPTY_ANSWER } from '@/domain/simulations/answers';
import type { ItemResult } from '@/domain/simulations/attemptSchemas';
import type { PaperItem } from '@/domain/simulations/paper';

type Props = { item: PaperItem; result: ItemResult | undefined };

/** The student's answer with its verdict, beside the model answer. */
export function ItemSolution({ item, result }: Props): ReactElement {
  const { t } = useTranslation(['simulations', 'exercises']);
  const { text, finalAnswer, isOnPaper } = result?.answer ?? EMPTY_ANSWER;
  const verdict = result?.verdict;
  const answerParts = [
    text.trim(),
    finalAnswer.trim(),
    isOnPaper && t('exercises:structured.comparePaper'),
  ];

  return (
    <>
      {item.finalAnswer && (verdict === 'correct' || verdict === 'incorrect') && (
        <TypedAnswerField
          label={t('runner.finalAnswer')}
          answer={item.finalAnswer}
          value={finalAnswer}
          check={{ status: verdict }}
          isGraded
        />
      )}
      {verdict === 'unparseable' && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('review.unparseableTitle')}
          message={t('review.unparseableMessage')}
        />
      )}
      <Notice tone="info" icon={Lightbulb} title={t('review.method')}>
        <Markdown source={item.explanation} variant="body" />
      </Notice>
      <AnswerComparison
        answerText={answerParts.filter(Boolean).join('\n\n') || t('result.itemStatuses.blank')}
        modelAnswer={item.modelAnswer}
      />
    </>
  );
}
