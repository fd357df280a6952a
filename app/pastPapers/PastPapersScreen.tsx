import { openURL } from 'expo-linking';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionCard } from '@/components/pastPapers/SessionCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showLinkFailure } from '@/components/ui/showLinkFailure';
import bundledCatalogue from '@/content/pastPapers/catalogue.json';
import { listYearPapers, listYears, pastPaperSchema } from '@/domain/pastPapers/pastPapers';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useAppSelector } from '@/hooks/useStore';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

import type { StackScreenProps } from '../navigation/routeTypes';

const BUNDLED_PAST_PAPERS = pastPaperSchema.array().parse(bundledCatalogue);

export function PastPapersScreen({ navigation }: StackScreenProps<'PastPapers'>): ReactElement {
  const { t } = useTranslation('pastPapers');
  const chosenSubjectIds = useAppSelector(selectChosenSubjects).map(({ id }) => id);
  const pastPapers = useCatalogue('pastPapers', pastPaperSchema, BUNDLED_PAST_PAPERS);
  const [latestExamYear] = listYears(pastPapers.filter(({ session }) => session !== 'model'));
  const [selectedYear, setSelectedYear] = useState<number>();
  const year = selectedYear ?? latestExamYear;

  return (
    <Screen
      width="grid"
      header={
        <ScreenHeader title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack} />
      }
    >
      <ChipGroup
        accessibilityLabel={t('yearPicker')}
        options={listYears(pastPapers).map((value) => ({ value, label: String(value) }))}
        selectedValue={year}
        onSelect={setSelectedYear}
      />
      <Grid>
        {listYearPapers(pastPapers, year).map((pastPaper) => (
          <SessionCard
            key={pastPaper.id}
            pastPaper={pastPaper}
            chosenSubjectIds={chosenSubjectIds}
            onOpenUrl={(url) => void openURL(url).catch(showLinkFailure)}
          />
        ))}
      </Grid>
      <Notice tone="info" icon={Info} title={t('disclaimerTitle')} message={t('disclaimer')} />
    </Screen>
  );
}
