import { type ReactElement, type Ref, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import {
  type CardContent,
  type CardSides,
  MAX_CARD_SIDE_LENGTH,
} from '@/domain/records/cardSchema';

import { CardPreview } from './CardPreview';
import { useProblemText } from './useProblemText';

const SIDES = ['front', 'back'] as const;
const FORMULA_END_PATTERN = /\\[)\]]/;

type Props = {
  content: CardContent;
  inputRefs?: Record<keyof CardSides, Ref<TextInput>>;
  isErrorVisible: boolean;
  onChange: (side: keyof CardSides, text: string) => void;
};

/** The two inputs of a card, and a preview when the card would not look as typed. */
export function CardFields({ content, inputRefs, isErrorVisible, onChange }: Props): ReactElement {
  const { t } = useTranslation('packs');
  const getProblemText = useProblemText(MAX_CARD_SIDE_LENGTH);
  const preview = useDeferredValue(content);
  const hasMarkup =
    preview.textFormat === 'markdown' ||
    SIDES.some((side) => FORMULA_END_PATTERN.test(preview[side]));

  return (
    <>
      {SIDES.map((side) => (
        <TextField
          key={side}
          ref={inputRefs?.[side]}
          multiline
          autoFocus={side === 'front' && content.front === ''}
          label={t(`editor.${side}.label`)}
          placeholder={t(`editor.${side}.placeholder`)}
          value={content[side]}
          errorText={isErrorVisible ? getProblemText(content[side]) : undefined}
          onChangeText={(text) => onChange(side, text)}
          style={styles.input}
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t(`editor.formulaHint.${content.textFormat}`)}
      </AppText>
      {hasMarkup && (
        <>
          <SectionHeader title={t('editor.preview')} />
          <CardPreview {...preview} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Both inputs fit above the keyboard of a small phone.
  input: { minHeight: 88, maxHeight: 220 },
});
