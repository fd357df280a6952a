import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { OppositionSquare, TRUTH_TONES } from '@/components/logic/OppositionSquare';
import { VocabularyForm } from '@/components/logic/VocabularyForm';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { parsePropositionOrDefault } from '@/domain/logic/parseProposition';
import {
  formatFormula,
  type Proposition,
  PROPOSITION_TYPES,
  type PropositionType,
} from '@/domain/logic/proposition';
import { formatSentence, hasOwnTerms, listMissingWords } from '@/domain/logic/sentence';
import { inferOppositions } from '@/domain/logic/squareOfOpposition';

const GIVEN_VALUES = ['true', 'false'] as const;

export function OppositionScreen({
  navigation,
  route,
}: StackScreenProps<'Opposition'>): ReactElement {
  const { t } = useTranslation(['logic', 'common']);
  const source = parsePropositionOrDefault(route.params?.sentence);
  const [givenType, setGivenType] = useState(source.proposition.type);
  const [givenValue, setGivenValue] = useState<'true' | 'false'>('true');
  const [vocabulary, setVocabulary] = useState(source.vocabulary);
  const oppositions = inferOppositions(givenType, givenValue === 'true');
  const getProposition = (type: PropositionType): Proposition => ({ ...source.proposition, type });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('square.title')}
          subtitle={t('square.hint')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          <ListRow
            title={t('square.assumption', {
              sentence: formatSentence(getProposition(givenType), vocabulary),
            })}
          />
          <SegmentedControl
            accessibilityLabel={t('square.truthValue')}
            options={GIVEN_VALUES.map((value) => ({
              value,
              label: t(`square.givenValues.${value}`),
            }))}
            selectedValue={givenValue}
            onSelect={setGivenValue}
          />
        </>
      }
    >
      <Card>
        <OppositionSquare
          givenType={givenType}
          getFormula={(type) => formatFormula(getProposition(type))}
          getTruthValue={(type) =>
            oppositions.find((opposition) => opposition.type === type)?.truthValue ?? givenValue
          }
          onSelect={setGivenType}
        />
      </Card>
      <SectionHeader title={t('square.consequences')} />
      {oppositions.map(({ type, relation, truthValue }) => (
        <Card key={type}>
          <Badge
            tone={TRUTH_TONES[truthValue]}
            label={`${formatFormula(getProposition(type))} · ${t(`square.values.${truthValue}`)}`}
          />
          <ListRow
            title={formatSentence(getProposition(type), vocabulary)}
            subtitle={t(`square.relations.${relation}`)}
          />
        </Card>
      ))}
      {hasOwnTerms(source.vocabulary) && (
        <VocabularyForm
          requests={listMissingWords(PROPOSITION_TYPES.map(getProposition), source.vocabulary)}
          vocabulary={vocabulary}
          onChange={setVocabulary}
        />
      )}
    </Screen>
  );
}
