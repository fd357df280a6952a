import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerKey } from '@/components/exercises/AnswerKey';
import { AnswerFormula } from '@/components/exercises/math/AnswerFormula';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import type { MathAnswer } from '@/domain/exercises/answerKeySchemas';
import { formatMathInput } from '@/domain/math/formatMathInput';

const APPEARANCES = {
  correct: { tone: 'success', icon: Check },
  incorrect: { tone: 'error', icon: X },
  unparseable: { tone: 'warning', icon: CircleAlert },
} as const;

type Props = { input: string; answerKey: MathAnswer; verdict: keyof typeof APPEARANCES };

/** The student's final answer as the checker read it and, unless it is correct, the key. */
export function FinalAnswerVerdict({ input, answerKey, verdict }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const inputTex = formatMathInput(input, answerKey.kind, answerKey.unit);

  return (
    <>
      <Notice
        {...APPEARANCES[verdict]}
        title={t(`review.verdicts.${verdict}`)}
        message={verdict === 'unparseable' ? t('review.unparseableMessage') : undefined}
      >
        {inputTex === null ? (
          <AppText selectable variant="reading">
            {input}
          </AppText>
        ) : (
          <AnswerFormula tex={inputTex} />
        )}
      </Notice>
      {verdict !== 'correct' && <AnswerKey answer={answerKey} />}
    </>
  );
}
