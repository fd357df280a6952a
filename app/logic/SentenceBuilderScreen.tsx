import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { PropositionAnalysis } from '@/components/logic/PropositionAnalysis';
import { PropositionCard } from '@/components/logic/PropositionCard';
import { type SentenceParts, SentencePartsForm } from '@/components/logic/SentencePartsForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { parseProposition } from '@/domain/logic/parseProposition';
import { createProposition, type Proposition } from '@/domain/logic/proposition';
import { formatSentence, SENTENCE_PATTERNS, type Vocabulary } from '@/domain/logic/sentence';

const INITIAL_PARTS: SentenceParts = {
  type: 'A',
  gender: 'masculine',
  subjectNoun: '',
  predicateNoun: '',
};

function buildVocabulary({ type, gender, subjectNoun, predicateNoun }: SentenceParts): Vocabulary {
  const { genderField, subjectForm, predicateForm } = SENTENCE_PATTERNS[type];
  return {
    S: { [genderField]: gender, [subjectForm]: subjectNoun },
    P: { [predicateForm]: predicateNoun },
  };
}

/** The other tools parse the sentence, so one whose term contains a copula is passed in letters. */
function formatRouteSentence(proposition: Proposition, vocabulary: Vocabulary): string {
  const sentence = formatSentence(proposition, vocabulary);
  return parseProposition(sentence).status === 'parsed' ? sentence : formatSentence(proposition);
}

export function SentenceBuilderScreen({
  navigation,
  route,
}: StackScreenProps<'SentenceBuilder'>): ReactElement {
  const { t } = useTranslation(['logic', 'common']);
  const [parts, setParts] = useState(INITIAL_PARTS);
  const proposition = createProposition('S', parts.type, 'P');
  const vocabulary = buildVocabulary(parts);
  const sentence = formatRouteSentence(proposition, vocabulary);
  const unparsedSentence = route.params?.unparsedSentence;
  const parseResult =
    unparsedSentence === undefined ? undefined : parseProposition(unparsedSentence);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('builder.title')}
          subtitle={t('common:subjects.logic')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t('builder.openConversion')}
          onPress={() => navigation.push('Conversion', { sentence })}
        />
      }
    >
      {parseResult?.status === 'failed' && (
        <Notice
          tone="warning"
          icon={Lightbulb}
          title={t('builder.unparsed')}
          message={t(`parseFailures.${parseResult.reason}`)}
        />
      )}
      <PropositionCard proposition={proposition} vocabulary={vocabulary} />
      <SentencePartsForm parts={parts} onChange={setParts} />
      <PropositionAnalysis proposition={proposition} />
      <Card>
        <ListRow
          title={t('builder.openSquare')}
          onPress={() => navigation.push('Opposition', { sentence })}
        />
        <ListRow
          title={t('builder.openSyllogism')}
          onPress={() => navigation.push('Syllogism', { conclusion: sentence })}
        />
      </Card>
    </Screen>
  );
}
