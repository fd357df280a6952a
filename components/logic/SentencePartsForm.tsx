import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { isUniversal, type PropositionType } from '@/domain/logic/proposition';
import { type Gender, GENDERS, SENTENCE_PATTERNS } from '@/domain/logic/sentence';

import { LabeledControl } from './LabeledControl';

export type SentenceParts = {
  type: PropositionType;
  gender: Gender;
  subjectNoun: string;
  predicateNoun: string;
};

/** Type O shares the quantifiers of type I, and is chosen by its copula. */
const QUANTIFIER_OPTIONS = (['A', 'E', 'I'] as const).flatMap((type) =>
  GENDERS.map((gender) => {
    const quantifier = SENTENCE_PATTERNS[type].quantifiers[gender];
    return { value: quantifier, label: quantifier, type, gender };
  }),
);

type Props = { parts: SentenceParts; onChange: (parts: SentenceParts) => void };

export function SentencePartsForm({ parts, onChange }: Props): ReactElement {
  const { t } = useTranslation('logic');
  const { quantifiers, subjectForm, predicateForm } = SENTENCE_PATTERNS[parts.type];
  const copulaTypes: PropositionType[] = isUniversal(parts.type) ? [parts.type] : ['I', 'O'];

  function selectQuantifier(quantifier: string): void {
    const { type, gender } = QUANTIFIER_OPTIONS.find(({ value }) => value === quantifier) ?? parts;
    onChange({ ...parts, gender, type: copulaTypes.includes(type) ? parts.type : type });
  }

  return (
    <Card>
      <LabeledControl label={t('builder.quantifier')}>
        <ChipGroup
          layout="wrap"
          accessibilityLabel={t('builder.quantifier')}
          options={QUANTIFIER_OPTIONS}
          selectedValue={quantifiers[parts.gender]}
          onSelect={selectQuantifier}
        />
      </LabeledControl>
      <TextField
        label={t(`vocabulary.${subjectForm}`, { symbol: t('builder.subject') })}
        autoCapitalize="none"
        value={parts.subjectNoun}
        onChangeText={(subjectNoun) => onChange({ ...parts, subjectNoun })}
      />
      <LabeledControl label={t('builder.copula')}>
        <ChipGroup
          layout="wrap"
          accessibilityLabel={t('builder.copula')}
          options={copulaTypes.map((type) => ({
            value: type,
            label: SENTENCE_PATTERNS[type].copula,
          }))}
          selectedValue={parts.type}
          onSelect={(type) => onChange({ ...parts, type })}
        />
      </LabeledControl>
      <TextField
        label={t(`vocabulary.${predicateForm}`, { symbol: t('builder.predicate') })}
        autoCapitalize="none"
        value={parts.predicateNoun}
        onChangeText={(predicateNoun) => onChange({ ...parts, predicateNoun })}
      />
    </Card>
  );
}
