import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/Markdown';
import { Notice } from '@/components/ui/Notice';
import type { MathAnswer, TextAnswer } from '@/domain/exercises/answerKeySchemas';
import { formatMathAnswer } from '@/domain/math/formatMathAnswer';

import { AnswerFormula } from './math/AnswerFormula';

type Props = { answer: TextAnswer | MathAnswer; title?: string };

export function AnswerKey({ answer, title }: Props): ReactElement {
  const { t } = useTranslation('exercises');
  return (
    <Notice tone="success" icon={Check} title={title ?? t('correctAnswer')}>
      {answer.kind === 'text' ? (
        <Markdown textFormat="plain" source={answer.value} />
      ) : (
        <AnswerFormula tex={formatMathAnswer(answer)} />
      )}
    </Notice>
  );
}
