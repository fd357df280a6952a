import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PackIcon } from '@/components/flashcards/PackIcon';
import { PackTitleField } from '@/components/flashcards/PackTitleField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { GRADIENTS, SPACING } from '@/constants/theme';
import { isValidPackTitle } from '@/domain/flashcards/textValidation';
import type { CardContent } from '@/domain/records/cardSchema';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addCards } from '@/store/flashcards/cards';
import { selectOwnPacks } from '@/store/flashcards/ownPacks';
import type { NewPack } from '@/store/flashcards/packCreation';

type Props = {
  cards: readonly CardContent[];
  /** The defaults of a new pack. An existing pack with this title is preselected. */
  suggestedPack: NewPack;
  /** Shown below the packs, such as a preview of the card. */
  children?: ReactNode;
  onSaved?: (packId: string) => void;
  onClose: () => void;
};

/** Saves `cards` to the pack that the student picks or creates. Mount it to open it. */
export function PackPickerSheet({
  cards,
  suggestedPack,
  children,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['packs', 'common']);
  const dispatch = useAppDispatch();
  const packs = useAppSelector(selectOwnPacks);
  const [selectedId, setSelectedId] = useState(
    packs.find(({ title }) => title === suggestedPack.title)?.id,
  );
  const selectedPack = packs.find(({ id }) => id === selectedId);
  const [newTitle, setNewTitle] = useState(selectedPack ? '' : suggestedPack.title);
  const title = selectedPack?.title ?? newTitle.trim();
  const target = selectedPack ? { packId: selectedPack.id } : { ...suggestedPack, title };

  const {
    mutate: saveCards,
    isPending,
    isError,
  } = useMutation({
    mutationFn: () => dispatch(addCards(target, cards)),
    networkMode: 'always',
    gcTime: 0,
    onSuccess: (packId) => {
      const savedCards = t('common:cardCount', { count: cards.length });
      showToast({ message: t('picker.saved', { cards: savedCards, title }) });
      onClose();
      onSaved?.(packId);
    },
  });

  const footer = (
    <>
      {isError && (
        <AppText role="alert" variant="caption" color="errorText" align="center">
          {t('saveFailure')}
        </AppText>
      )}
      <Button
        label={t('common:save')}
        isLoading={isPending}
        isDisabled={!isValidPackTitle(title)}
        onPress={() => saveCards()}
      />
    </>
  );

  return (
    <Sheet isVisible title={t('picker.title')} onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label={t('picker.title')} style={styles.options}>
        {packs.map((pack) => (
          <SelectableRow
            key={pack.id}
            role="radio"
            title={pack.title}
            subtitle={t('common:cardCount', { count: pack.cardCount })}
            leading={<PackIcon pack={pack} />}
            isSelected={pack === selectedPack}
            onPress={() => setSelectedId(pack.id)}
          />
        ))}
        <SelectableRow
          role="radio"
          title={t('create')}
          leading={<IconTile icon={Plus} gradient={GRADIENTS.green} />}
          isSelected={!selectedPack}
          onPress={() => setSelectedId(undefined)}
        />
      </View>
      {!selectedPack && (
        <PackTitleField
          isErrorVisible={newTitle !== ''}
          autoFocus={newTitle === ''}
          value={newTitle}
          onChangeText={setNewTitle}
        />
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
