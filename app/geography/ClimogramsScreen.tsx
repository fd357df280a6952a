import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { MasteryCard } from '@/components/geography/MasteryCard';
import { MasterySummary } from '@/components/geography/MasterySummary';
import { ClimogramThumbnail } from '@/components/geography/ClimogramThumbnail';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { REGION_IDS, type RegionId } from '@/domain/geography/mapLayers';
import { getQuestionMastery, listStationQuestions } from '@/domain/geography/practice';
import type { Station } from '@/domain/geography/questionTypes';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { CLIMOGRAM_QUESTIONS, STATIONS } from '@/services/geography/stations';
import { selectProgressById } from '@/store/geography/selectors';

function getRegionId({ country }: Station): RegionId {
  return country === 'România' ? 'romania' : 'europe';
}

export function ClimogramsScreen({ navigation }: StackScreenProps<'Climograms'>): ReactElement {
  const { t } = useTranslation('geography');
  const progressById = useFocusedSelector(selectProgressById);
  const [regionId, setRegionId] = useState<RegionId>('romania');
  const stations = STATIONS.filter((station) => getRegionId(station) === regionId);

  return (
    <Screen
      width="grid"
      header={<ScreenHeader title={t('climograms.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('climograms.practiseAll')}
          onPress={() => navigation.navigate('ClimogramQuiz')}
        />
      }
    >
      <MasterySummary
        tool="climograms"
        mastery={getQuestionMastery(CLIMOGRAM_QUESTIONS, progressById)}
      />
      <SegmentedControl
        accessibilityLabel={t('climograms.stations')}
        options={REGION_IDS.map((value) => ({ value, label: t(`regions.${value}`) }))}
        selectedValue={regionId}
        onSelect={setRegionId}
      />
      <Grid>
        {stations.map((station) => (
          <MasteryCard
            key={station.id}
            title={station.name}
            leading={<ClimogramThumbnail station={station} />}
            mastery={getQuestionMastery(
              listStationQuestions(CLIMOGRAM_QUESTIONS, station.id),
              progressById,
            )}
            onPress={() => navigation.navigate('Station', { stationId: station.id })}
          />
        ))}
      </Grid>
    </Screen>
  );
}
