import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/Grid';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { StatRow } from '@/components/ui/StatRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { WorkCard } from '@/components/works/WorkCard';
import { WorkFilters } from '@/components/works/WorkFilters';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import { EMPTY_WORK_FILTER, filterWorks } from '@/domain/works/filterWorks';
import { WORK_OUTLINES } from '@/generated/works';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import {
  selectAttemptedCountsByWorkId,
  selectPractisedWorkCount,
} from '@/store/works/workProgress';

const SORTED_WORKS = [...WORK_OUTLINES].sort((first, second) =>
  first.title.localeCompare(second.title, 'ro'),
);
const AUTHOR_COUNT = new Set(WORK_OUTLINES.map(({ author }) => author)).size;

export function WorksScreen({ navigation }: StackScreenProps<'Works'>): ReactElement {
  const { t } = useTranslation('works');
  const [filter, setFilter] = useState(EMPTY_WORK_FILTER);
  const attemptedCounts = useFocusedSelector(selectAttemptedCountsByWorkId);
  const practisedWorkCount = useFocusedSelector(selectPractisedWorkCount);
  const works = filterWorks(SORTED_WORKS, filter);

  return (
    <Screen
      width="grid"
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={t('list.workCount', { count: works.length })}
          onBack={navigation.goBack}
        />
      }
    >
      <WorkFilters filter={filter} onChange={setFilter} />
      {shallowEqual(filter, EMPTY_WORK_FILTER) && (
        <SummaryCard gradient={SUBJECT_THEMES.romanian.cardGradient}>
          <AppText variant="subheading" color="onPrimary">
            {t('list.summary')}
          </AppText>
          <StatRow
            isOnGradient
            stats={[
              { value: WORK_OUTLINES.length, label: t('list.stats.works') },
              { value: AUTHOR_COUNT, label: t('list.stats.authors') },
              { value: practisedWorkCount, label: t('list.stats.started') },
            ]}
          />
        </SummaryCard>
      )}
      {works.length === 0 ? (
        <StateView
          icon={SearchX}
          title={t('list.empty.title')}
          message={t('list.empty.message')}
          action={{ label: t('list.empty.action'), onPress: () => setFilter(EMPTY_WORK_FILTER) }}
        />
      ) : (
        <Grid>
          {works.map((work) => (
            <WorkCard
              key={work.id}
              work={work}
              attemptedCount={attemptedCounts[work.id] ?? 0}
              onPress={() => navigation.navigate('Work', { workId: work.id })}
            />
          ))}
        </Grid>
      )}
    </Screen>
  );
}
