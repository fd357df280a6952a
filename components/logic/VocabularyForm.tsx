import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import {
  type GenderField,
  GENDERS,
  SENTENCE_PATTERNS,
  type TermWords,
  type Vocabulary,
  type WordRequest,
} from '@/domain/logic/sentence';

import { LabeledControl } from './LabeledControl';

const NOUN_FORMS = ['singular', 'plural', 'definitePlural'] as const;
const GENDER_FIELDS = ['singularGender', 'pluralGender'] as const;

/** Returns both readings of the noun, such as `Niciun romb` and `Nicio romb`. */
function listGenderOptions(
  field: GenderField,
  words: TermWords,
): { value: (typeof GENDERS)[number]; label: string }[] {
  const pluralType = words.plural ? 'I' : 'A';
  const { quantifiers, subjectForm } =
    SENTENCE_PATTERNS[field === 'singularGender' ? 'E' : pluralType];
  return GENDERS.map((gender) => ({
    value: gender,
    label: `${quantifiers[gender]} ${words[subjectForm] || '…'}`,
  }));
}

type TermFormProps = {
  symbol: string;
  fields: WordRequest['field'][];
  words: TermWords;
  onChange: (words: TermWords) => void;
};

function TermForm({ symbol, fields, words, onChange }: TermFormProps): ReactElement {
  const { t } = useTranslation('logic');
  const knownNoun = NOUN_FORMS.map((form) => words[form]).find(Boolean);

  return (
    <Card>
      <AppText variant="label">
        {[t('vocabulary.term', { symbol }), knownNoun].filter(Boolean).join(': ')}
      </AppText>
      {NOUN_FORMS.filter((form) => fields.includes(form)).map((form) => (
        <TextField
          key={form}
          label={t(`vocabulary.${form}`, { symbol })}
          autoCapitalize="none"
          value={words[form] ?? ''}
          onChangeText={(noun) => onChange({ ...words, [form]: noun })}
        />
      ))}
      {GENDER_FIELDS.filter((field) => fields.includes(field)).map((field) => (
        <LabeledControl key={field} label={t(`vocabulary.${field}`, { symbol })}>
          <SegmentedControl
            accessibilityLabel={t(`vocabulary.${field}`, { symbol })}
            options={listGenderOptions(field, words)}
            selectedValue={words[field]}
            onSelect={(gender) => onChange({ ...words, [field]: gender })}
          />
        </LabeledControl>
      ))}
    </Card>
  );
}

type Props = {
  requests: WordRequest[];
  vocabulary: Vocabulary;
  onChange: (vocabulary: Vocabulary) => void;
};

/** Asks for the noun forms and genders in `requests`. */
export function VocabularyForm({ requests, vocabulary, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('logic');
  const symbols = [...new Set(requests.map(({ symbol }) => symbol))];
  if (symbols.length === 0) return null;

  return (
    <>
      <AppText color="textSecondary">{t('vocabulary.hint')}</AppText>
      {symbols.map((symbol) => (
        <TermForm
          key={symbol}
          symbol={symbol}
          fields={requests.filter((request) => request.symbol === symbol).map(({ field }) => field)}
          words={vocabulary[symbol] ?? {}}
          onChange={(words) => onChange({ ...vocabulary, [symbol]: words })}
        />
      ))}
    </>
  );
}
