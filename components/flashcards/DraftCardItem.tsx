import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { createStyleHook } from '@/components/ui/theme';
import { RADII, SPACING } from '@/constants/theme';
import { parseCardSides } from '@/domain/flashcards/textValidation';
import type { DraftCard } from '@/domain/records/cardGenerationSchema';
import { MAX_CARD_SIDE_LENGTH } from '@/domain/records/cardSchema';

import { useProblemText } from './useProblemText';

const SIDES = ['front', 'back'] as const;

type Props = { card: DraftCard; cardNumber: number; onChange: (card: DraftCard) => void };

/** A generated card, which the student can edit, discard and restore. */
export function DraftCardItem({ card, cardNumber, onChange }: Props): ReactElement {
  const { t } = useTranslation(['cardGeneration', 'packs']);
  const styles = useStyles();
  const getProblemText = useProblemText(MAX_CARD_SIDE_LENGTH);
  const isValid = parseCardSides(card) !== null;
  const [isEditing, setIsEditing] = useState(!isValid);

  if (!card.isAccepted) {
    return (
      <Card style={[styles.header, styles.discarded]}>
        <Badge tone="neutral" label={t('card.discarded', { cardNumber })} />
        <IconButton
          variant="plain"
          icon={Undo}
          accessibilityLabel={t('card.restore', { cardNumber })}
          onPress={() => onChange({ ...card, isAccepted: true })}
        />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge label={t('card.title', { cardNumber })} />
        <View style={styles.header}>
          <IconButton
            variant="plain"
            icon={isEditing ? Check : Pencil}
            accessibilityLabel={t(isEditing ? 'card.finishEditing' : 'card.edit', { cardNumber })}
            isDisabled={!isValid}
            onPress={() => setIsEditing(!isEditing)}
          />
          <IconButton
            variant="plain"
            icon={Trash}
            accessibilityLabel={t('card.discard', { cardNumber })}
            onPress={() => onChange({ ...card, isAccepted: false })}
          />
        </View>
      </View>
      {isEditing ? (
        SIDES.map((side) => (
          <TextField
            key={side}
            multiline
            label={t(`packs:editor.${side}.label`)}
            value={card[side]}
            maxLength={MAX_CARD_SIDE_LENGTH}
            errorText={getProblemText(card[side])}
            onChangeText={(text) => onChange({ ...card, [side]: text })}
            style={styles.input}
          />
        ))
      ) : (
        <>
          <Markdown source={card.front} textFormat="plain" variant="label" />
          <View style={styles.back}>
            <Markdown source={card.back} textFormat="plain" variant="body" />
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
  discarded: { paddingVertical: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: { minHeight: 88, maxHeight: 220 },
  back: { padding: SPACING.md, backgroundColor: colors.surfaceMuted, borderRadius: RADII.small },
}));
