import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { CardList } from '@/components/flashcards/CardList';
import { PackOverview } from '@/components/flashcards/PackOverview';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import type { Pack } from '@/domain/records/packSchema';
import { useTodayStartMs } from '@/hooks/useClockValue';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectPackCards } from '@/store/flashcards/cards';
import { selectPackProgress } from '@/store/flashcards/reviewPlan';

import { PackLoader } from './PackLoader';
import { PackMenu } from './PackMenu';

export function PackScreen({ navigation, route }: StackScreenProps<'Pack'>): ReactElement {
  const { t } = useTranslation('packs');
  const { packId } = route.params;
  const todayStartMs = useTodayStartMs();
  const cards = useFocusedSelector((state) => selectPackCards(state, packId));
  const progress = useFocusedSelector((state) =>
    selectPackProgress(state, todayStartMs).find(({ pack }) => pack.id === packId),
  );
  const overview = progress && (
    <PackOverview progress={progress} onReview={() => navigation.navigate('Review', { packId })} />
  );

  function renderScreen(pack: Pack): ReactElement {
    const menu = <PackMenu pack={pack} cardCount={cards.length} onDeleted={navigation.goBack} />;
    return (
      <Screen
        isScrollable={cards.length === 0}
        header={<ScreenHeader title={pack.title} onBack={navigation.goBack} trailing={menu} />}
        footer={
          <Button
            icon={Plus}
            label={t('pack.addCards')}
            onPress={() => navigation.navigate('CardEditor', { packId })}
          />
        }
      >
        {cards.length === 0 ? (
          <StateView icon={Layers} title={t('pack.emptyTitle')} message={t('pack.emptyMessage')} />
        ) : (
          <CardList
            cards={cards}
            header={overview}
            onOpenCard={(cardId) => navigation.navigate('CardEditor', { packId, cardId })}
          />
        )}
      </Screen>
    );
  }

  return (
    <PackLoader
      key={packId}
      packId={packId}
      onBack={navigation.goBack}
      renderScreen={renderScreen}
    />
  );
}
