import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { Climogram } from '@/components/geography/Climogram';
import { StationFigures } from '@/components/geography/StationFigures';
import { Button } from '@/components/ui/Button';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatQuantity } from '@/domain/geography/climate';
import { getPrecipitationStepMm } from '@/domain/geography/climogramAxes';
import { STATIONS } from '@/services/geography/stations';

export function StationScreen({ navigation, route }: StackScreenProps<'Station'>): ReactElement {
  const { t } = useTranslation('geography');
  const station = STATIONS.find(({ id }) => id === route.params.stationId);

  if (!station) {
    return (
      <Screen>
        <NotFoundState onBack={navigation.goBack} />
      </Screen>
    );
  }

  const subtitle = t('climograms.stationDetails', {
    country: station.country,
    elevation: formatQuantity(Math.round(station.elevationM), 'm'),
  });
  return (
    <Screen
      header={<ScreenHeader title={station.name} subtitle={subtitle} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('climograms.practiseStation')}
          onPress={() => navigation.navigate('ClimogramQuiz', { stationId: station.id })}
        />
      }
    >
      <Climogram station={station} precipitationStepMm={getPrecipitationStepMm([station])} />
      <StationFigures station={station} />
    </Screen>
  );
}
