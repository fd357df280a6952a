import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '@/app/navigation/routeTypes';
import { DailyReviewCard } from '@/components/flashcards/DailyReviewCard';
import { NoPacksCard } from '@/components/flashcards/NoPacksCard';
import { PackList } from '@/components/flashcards/PackList';
import { PackTitleSheet } from '@/components/flashcards/PackTitleSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import type { PackOutline } from '@/domain/flashcards/flashcardTypes';
import { listSubjectIds } from '@/domain/flashcards/packProgress';
import { useTodayStartMs } from '@/hooks/useClockValue';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppDispatch } from '@/hooks/useStore';
import { createEmptyPack } from '@/store/flashcards/ownPacks';
import { selectDailyReviewPlan, selectPackProgress } from '@/store/flashcards/reviewPlan';

const ALL_SECTIONS_KEY = 'all';
const OWN_SECTION_KEY = 'own';

export function FlashcardsScreen({ navigation }: TabScreenProps<'Flashcards'>): ReactElement {
  const { t } = useTranslation(['flashcards', 'packs', 'cardGeneration', 'common']);
  const todayStartMs = useTodayStartMs();
  const packs = useFocusedSelector((state) => selectPackProgress(state, todayStartMs));
  const plan = useFocusedSelector((state) => selectDailyReviewPlan(state, todayStartMs));
  const [selectedKey, setSelectedKey] = useState(ALL_SECTIONS_KEY);
  const [isCreating, setIsCreating] = useState(false);
  const dispatch = useAppDispatch();

  const ownSection = {
    key: OWN_SECTION_KEY,
    title: t('packs:sectionTitle'),
    color: undefined,
    packs: packs.filter(({ pack }) => pack.source !== 'bundled'),
  };
  const subjectSections = listSubjectIds(packs).map((subjectId) => ({
    key: subjectId,
    title: t(`common:subjects.${subjectId}`),
    color: SUBJECT_THEMES[subjectId].color,
    packs: packs.filter(({ pack }) => pack.subjectId === subjectId),
  }));
  const sections = [ownSection, ...subjectSections];
  const selectedSection = sections.find(({ key }) => key === selectedKey);
  const nextPack = packs.find(({ pack, schedules }) => schedules.length < pack.cardCount)?.pack;
  const openImport = (): void => navigation.navigate('AnkiImport');

  function openPack({ id, source }: PackOutline): void {
    navigation.navigate(source === 'bundled' ? 'Review' : 'Pack', { packId: id });
  }

  const header = (
    <ScreenHeader
      title={t('common:tabs.Flashcards')}
      trailing={
        <>
          <IconButton
            icon={Sparkles}
            accessibilityLabel={t('cardGeneration:title')}
            onPress={() => navigation.navigate('CardGeneration')}
          />
          <IconButton
            icon={FileDown}
            accessibilityLabel={t('packs:importDeck')}
            onPress={openImport}
          />
          <IconButton
            icon={Plus}
            accessibilityLabel={t('packs:create')}
            onPress={() => setIsCreating(true)}
          />
        </>
      }
    />
  );

  const listHeader = (
    <>
      <DailyReviewCard
        plan={plan}
        onStart={() => navigation.navigate('Review')}
        onStartExtraReview={() => navigation.navigate('Review', { mode: 'extra' })}
        onOpenNextPack={nextPack && (() => openPack(nextPack))}
      />
      {subjectSections.length > 1 && (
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
        emptySection={<NoPacksCard onCreate={() => setIsCreating(true)} onImport={openImport} />}
        onOpenPack={openPack}
      />
      <PackTitleSheet
        isVisible={isCreating}
        heading={t('packs:create')}
        submitLabel={t('packs:titleForm.create')}
        onSubmit={(title) =>
          navigation.navigate('Pack', { packId: dispatch(createEmptyPack(title)) })
        }
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}
