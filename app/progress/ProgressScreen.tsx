import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { StudyCalendar } from '@/components/progress/StudyCalendar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatRow } from '@/components/ui/StatRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { sumBy } from '@/domain/numbers/sumBy';
import { countStreakDays } from '@/domain/progress/studyDays';
import { useTodayStartMs } from '@/hooks/useClockValue';
import { useCollectionLoad } from '@/hooks/useCollectionLoad';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectChapterMasteries } from '@/store/progress/mastery';
import { selectStudyDayKeys } from '@/store/progress/studyDays';

import { MasterySection } from './MasterySection';
import { MinutesPerDayField } from './MinutesPerDayField';
import { PaceNotice } from './PaceNotice';
import { WeakChapters } from './WeakChapters';

function ProgressContent(): ReactElement {
  const { t } = useTranslation('progress');
  const todayStartMs = useTodayStartMs();
  const studyDayKeys = useFocusedSelector(selectStudyDayKeys);
  const chapters = useFocusedSelector(selectChapterMasteries);
  const streakDayCount = countStreakDays(studyDayKeys, todayStartMs);
  const correctCount = sumBy(chapters, ({ mastery }) => mastery.correctCount);

  return (
    <>
      <SummaryCard>
        <StatRow
          isOnGradient
          stats={[
            { value: studyDayKeys.size, label: t('stats.studyDays', { count: studyDayKeys.size }) },
            { value: streakDayCount, label: t('stats.streak', { count: streakDayCount }) },
            { value: correctCount, label: t('stats.solved', { count: correctCount }) },
          ]}
        />
        <AppText variant="caption" color="onPrimaryMuted">
          {t('disclaimer')}
        </AppText>
      </SummaryCard>
      <StudyCalendar studyDayKeys={studyDayKeys} todayStartMs={todayStartMs} />
      <WeakChapters chapters={chapters} />
      <SectionHeader title={t('pace.title')} />
      <Card>
        <MinutesPerDayField />
        <PaceNotice todayStartMs={todayStartMs} />
      </Card>
      <MasterySection chapters={chapters} />
    </>
  );
}

export function ProgressScreen({ navigation }: StackScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation('progress');
  const { loadStatus, retryLoad } = useCollectionLoad('attempts');

  function renderContent(): ReactElement {
    if (loadStatus === 'loaded') return <ProgressContent />;
    return loadStatus === 'failed' ? (
      <ErrorState onRetry={retryLoad} />
    ) : (
      <Skeleton layout="list" />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}
