import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

const WORD_COUNT_PATTERN = /^\d{0,4}$/;

type Props = { wordCount: number | null; onChange: (wordCount: number | null) => void };

export function PaperWordCountField({ wordCount, onChange }: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const [isInvalid, setIsInvalid] = useState(false);

  function editWordCount(input: string): void {
    const digits = input.trim();
    const isValid = WORD_COUNT_PATTERN.test(digits);
    setIsInvalid(!isValid);
    if (isValid) onChange(digits === '' ? null : Number(digits));
  }

  return (
    <TextField
      label={t('structured.paperWordCount')}
      inputMode="numeric"
      value={String(wordCount ?? '')}
      helperText={t('structured.problems.missingWordCount')}
      errorText={isInvalid ? t('structured.digitsOnly') : undefined}
      onChangeText={editWordCount}
    />
  );
}
