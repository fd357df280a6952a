import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ban from 'lucide-react-native/icons/ban';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SlideInView } from '@/components/ui/SlideInView';
import type { InferenceStep } from '@/domain/logic/immediateInference';
import type { ParsedProposition } from '@/domain/logic/parseProposition';
import { formatFormula } from '@/domain/logic/proposition';
import {
  formatSentence,
  hasOwnTerms,
  listMissingWords,
  type Vocabulary,
} from '@/domain/logic/sentence';

import { PropositionCard } from './PropositionCard';
import { getTermLabels } from './termLabels';
import { VocabularyForm } from './VocabularyForm';

function InferenceStepCard({
  step: { rule, premise, result },
  vocabulary,
}: {
  step: InferenceStep;
  vocabulary: Vocabulary;
}): ReactElement {
  const { t } = useTranslation('logic');
  const title = t(`inference.rules.${rule}.title`, { formula: formatFormula(premise) });
  const explanation = t(`inference.rules.${rule}.explanation`, getTermLabels(premise));

  if (!result) return <Notice tone="error" icon={Ban} title={title} message={explanation} />;
  return (
    <Card>
      <Badge icon={ArrowDown} label={title} />
      <AppText variant="subheading">{`${formatFormula(result)} · ${formatSentence(result, vocabulary)}`}</AppText>
      <AppText color="textSecondary">{explanation}</AppText>
    </Card>
  );
}

type Props = {
  source: ParsedProposition;
  steps: InferenceStep[];
  onStepLayout: (stepIndex: number, top: number) => void;
};

/** The proposition and its steps, then questions about any word that the steps need. */
export function InferenceChain({ source, steps, onStepLayout }: Props): ReactElement {
  const [vocabulary, setVocabulary] = useState(source.vocabulary);
  const propositions = [source.proposition, ...steps.flatMap(({ result }) => result ?? [])];

  return (
    <>
      <PropositionCard proposition={source.proposition} vocabulary={vocabulary} />
      {steps.map((step, index) => (
        <SlideInView
          key={index}
          onLayout={(event) => onStepLayout(index, event.nativeEvent.layout.y)}
        >
          <InferenceStepCard step={step} vocabulary={vocabulary} />
        </SlideInView>
      ))}
      {hasOwnTerms(source.vocabulary) && (
        <VocabularyForm
          requests={listMissingWords(propositions, source.vocabulary)}
          vocabulary={vocabulary}
          onChange={setVocabulary}
        />
      )}
    </>
  );
}
