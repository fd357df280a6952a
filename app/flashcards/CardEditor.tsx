import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type TextInput } from 'react-native';

import { CardFields } from '@/components/flashcards/CardFields';
import { DiscardCardDialog } from '@/components/flashcards/DiscardCardDialog';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showToast } from '@/components/ui/toast';
import { parseCardSides } from '@/domain/flashcards/textValidation';
import type { CardRecord, CardSides } from '@/domain/records/cardSchema';
import type { Pack } from '@/domain/records/packSchema';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch } from '@/hooks/useStore';
import { addCards, deleteCard, saveCard } from '@/store/flashcards/cards';

const EMPTY_CONTENT = { front: '', back: '', textFormat: 'plain' } as const;

type Props = {
  pack: Pack;
  /** Without it, the editor adds one new card after another. */
  card: CardRecord | undefined;
  onBack: () => void;
};

export function CardEditor({ pack, card, onBack }: Props): ReactElement {
  const { t } = useTranslation(['packs', 'common']);
  const dispatch = useAppDispatch();
  const frontInputRef = useRef<TextInput>(null);
  const backInputRef = useRef<TextInput>(null);
  const [changes, setChanges] = useState<Partial<CardSides>>({});
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [addedCount, setAddedCount] = useState(0);
  const savedContent = card ?? EMPTY_CONTENT;
  const content = { ...savedContent, ...changes };
  const { dialogProps, closeScreen } = useDiscardGuard(
    content.front.trim() !== savedContent.front || content.back.trim() !== savedContent.back,
  );

  async function addCard(sides: CardSides): Promise<void> {
    // Cleared first, so that a double tap cannot add the card twice.
    setChanges({});
    frontInputRef.current?.focus();
    try {
      await dispatch(addCards({ packId: pack.id }, [{ ...EMPTY_CONTENT, ...sides }]));
    } catch {
      setChanges(sides);
      return showToast({ tone: 'error', message: t('saveFailure') });
    }
    setAddedCount((count) => count + 1);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(t('editor.added'));
  }

  function submitCard(): void {
    const sides = parseCardSides(content);
    setIsErrorVisible(sides === null);
    if (sides === null) return;
    if (!card) return void addCard(sides);
    dispatch(saveCard({ ...card, ...sides }));
    closeScreen();
  }

  function deleteWithUndo(savedCard: CardRecord): void {
    const editedCard = { ...savedCard, ...parseCardSides(content) };
    dispatch(deleteCard(savedCard));
    showToast({
      message: t('editor.deleted'),
      action: { label: t('undo'), onPress: () => dispatch(saveCard(editedCard)) },
    });
    closeScreen();
  }

  function renderMainButton(): ReactElement {
    if (card) return <Button label={t('common:save')} onPress={submitCard} />;
    if (content.front !== '' && content.back === '') {
      return (
        <Button
          label={t('editor.writeBack')}
          icon={ArrowDown}
          onPress={() => backInputRef.current?.focus()}
        />
      );
    }
    return <Button label={t('editor.add')} icon={Plus} onPress={submitCard} />;
  }

  const trailing = card ? (
    <IconButton
      icon={Trash}
      accessibilityLabel={t('editor.delete')}
      onPress={() => deleteWithUndo(card)}
    />
  ) : (
    addedCount > 0 && (
      <Badge tone="success" icon={Check} label={t('addedCount', { count: addedCount })} />
    )
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(card ? 'editor.editTitle' : 'editor.newTitle')}
          subtitle={pack.title}
          onBack={onBack}
          trailing={trailing}
        />
      }
      footer={renderMainButton()}
    >
      <CardFields
        content={content}
        inputRefs={{ front: frontInputRef, back: backInputRef }}
        isErrorVisible={isErrorVisible}
        onChange={(side, text) => setChanges((previous) => ({ ...previous, [side]: text }))}
      />
      <DiscardCardDialog {...dialogProps} />
    </Screen>
  );
}
