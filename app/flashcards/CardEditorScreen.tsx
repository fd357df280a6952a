import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { useLastDefined } from '@/hooks/flashcards/useLastDefined';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/records/recordSelectors';

import { CardEditor } from './CardEditor';
import { PackLoader } from './PackLoader';

export function CardEditorScreen({
  navigation,
  route,
}: StackScreenProps<'CardEditor'>): ReactElement {
  const { packId, cardId } = route.params;
  const card = useLastDefined(
    useAppSelector((state) => (cardId ? selectRecord(state, 'cards', cardId) : undefined)),
  );
  const isCardMissing = cardId !== undefined && card?.packId !== packId;

  return (
    <PackLoader
      packId={packId}
      onBack={navigation.goBack}
      renderScreen={(pack) =>
        isCardMissing ? null : (
          <CardEditor key={cardId} pack={pack} card={card} onBack={navigation.goBack} />
        )
      }
    />
  );
}
