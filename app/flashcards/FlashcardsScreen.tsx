import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '@/app/navigation/routeTypes';
import { DailyReviewCard } from '@/components/flashcards/DailyReviewCard';
import { PackList } from '@/components/flashcards/PackList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import { listSubjectIds } from '@/domain/flashcards/packProgress';
import { useTodayStartMs } from '@/hooks/useClockValue';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectDailyReviewPlan, selectPackProgress } from '@/store/flashcards/reviewPlan';

const ALL_SECTIONS_KEY = 'all';

export function FlashcardsScreen({ navigation }: TabScreenProps<'Flashcards'>): ReactElement {
  const { t } = useTranslation(['flashcards', 'common']);
  const todayStartMs = useTodayStartMs();
  const packs = useFocusedSelector((state) => selectPackProgress(state, todayStartMs));
  const plan = useFocusedSelector((state) => selectDailyReviewPlan(state, todayStartMs));
  const [selectedKey, setSelectedKey] = useState(ALL_SECTIONS_KEY);
  const header = <ScreenHeader title={t('common:tabs.Flashcards')} />;

  if (packs.length === 0) {
    return (
      <Screen width="grid" header={header}>
        <StateView
          icon={Layers}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('SubjectChoice') }}
        />
      </Screen>
    );
  }

  const sections = listSubjectIds(packs).map((subjectId) => ({
    key: subjectId,
    title: t(`common:subjects.${subjectId}`),
    color: SUBJECT_THEMES[subjectId].color,
    packs: packs.filter(({ pack }) => pack.subjectId === subjectId),
  }));
  const selectedSection = sections.find(({ key }) => key === selectedKey);
  const nextPack = packs.find(({ pack, schedules }) => schedules.length < pack.cardCount)?.pack;
  const openPack = (packId: string): void => navigation.navigate('Review', { packId });

  const listHeader = (
    <>
      <DailyReviewCard
        plan={plan}
        onStart={() => navigation.navigate('Review')}
        onRequestMore={() => navigation.navigate('Review', { mode: 'extra' })}
        onOpenNextPack={nextPack && (() => openPack(nextPack.id))}
      />
      {sections.length > 1 && (
        <ChipGroup<string>
          accessibilityLabel={t('filter.label')}
          options={[
            { value: ALL_SECTIONS_KEY, label: t('filter.all') },
            ...sections.map(({ key, title, color }) => ({ value: key, label: title, color })),
          ]}
          selectedValue={selectedSection?.key ?? ALL_SECTIONS_KEY}
          onSelect={setSelectedKey}
        />
      )}
    </>
  );

  return (
    <Screen width="grid" isScrollable={false} header={header}>
      <PackList
        header={listHeader}
        sections={selectedSection ? [selectedSection] : sections}
        onOpenPack={openPack}
      />
    </Screen>
  );
}
