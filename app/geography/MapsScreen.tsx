import Building from 'lucide-react-native/icons/building';
import Droplets from 'lucide-react-native/icons/droplets';
import Flag from 'lucide-react-native/icons/flag';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Ship from 'lucide-react-native/icons/ship';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { MasteryCard } from '@/components/geography/MasteryCard';
import { MasterySummary } from '@/components/geography/MasterySummary';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GRADIENTS } from '@/constants/theme';
import { LAYER_IDS, type LayerId, MAP_LAYERS, REGION_IDS } from '@/domain/geography/mapLayers';
import { addMastery, getLayerMastery, type Mastery } from '@/domain/geography/practice';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { listFeatureIds } from '@/services/geography/maps';
import { selectProgressById } from '@/store/geography/selectors';

const LAYER_TILES = {
  counties: { icon: MapIcon, gradient: GRADIENTS.green },
  seats: { icon: Building, gradient: GRADIENTS.violet },
  rivers: { icon: Droplets, gradient: GRADIENTS.blue },
  relief: { icon: Mountain, gradient: GRADIENTS.amber },
  states: { icon: Flag, gradient: GRADIENTS.rose },
  capitals: { icon: Landmark, gradient: GRADIENTS.violet },
  'europe-rivers': { icon: Ship, gradient: GRADIENTS.blue },
};

export function MapsScreen({ navigation }: StackScreenProps<'Maps'>): ReactElement {
  const { t } = useTranslation('geography');
  const progressById = useFocusedSelector(selectProgressById);
  const getMastery = (layerId: LayerId): Mastery =>
    getLayerMastery(layerId, listFeatureIds(layerId), progressById);

  return (
    <Screen
      width="grid"
      header={<ScreenHeader title={t('maps.title')} onBack={navigation.goBack} />}
    >
      <MasterySummary tool="maps" mastery={LAYER_IDS.map(getMastery).reduce(addMastery)} />
      {REGION_IDS.map((regionId) => (
        <Fragment key={regionId}>
          <SectionHeader title={t(`regions.${regionId}`)} />
          <Grid isLastRowFilled>
            {LAYER_IDS.filter((layerId) => MAP_LAYERS[layerId].regionId === regionId).map(
              (layerId) => (
                <MasteryCard
                  key={layerId}
                  title={t(`layers.${layerId}.title`)}
                  leading={<IconTile {...LAYER_TILES[layerId]} />}
                  mastery={getMastery(layerId)}
                  onPress={() => navigation.navigate('MapLayer', { layerId })}
                />
              ),
            )}
          </Grid>
        </Fragment>
      ))}
    </Screen>
  );
}
