import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { MapExplorer } from '@/components/geography/MapExplorer';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LAYER_IDS, QUIZ_MODES } from '@/domain/geography/mapLayers';
import { getLayerMastery } from '@/domain/geography/practice';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { getMapScene, listFeatureIds } from '@/services/geography/maps';
import { selectProgressById } from '@/store/geography/selectors';

const MODE_BUTTONS = {
  locate: { icon: MapPin, variant: 'primary' },
  name: { icon: Tag, variant: 'secondary' },
} as const;

export function MapLayerScreen({ navigation, route }: StackScreenProps<'MapLayer'>): ReactElement {
  const { t } = useTranslation('geography');
  const { layerId } = route.params;
  const progressById = useFocusedSelector(selectProgressById);

  if (!LAYER_IDS.includes(layerId)) {
    return (
      <Screen>
        <NotFoundState onBack={navigation.goBack} />
      </Screen>
    );
  }

  const mastery = getLayerMastery(layerId, listFeatureIds(layerId), progressById);
  return (
    <Screen
      width="grid"
      header={
        <ScreenHeader
          title={t(`layers.${layerId}.title`)}
          subtitle={t('mastered', mastery)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <ButtonRow>
          {QUIZ_MODES.map((mode) => (
            <Button
              key={mode}
              {...MODE_BUTTONS[mode]}
              label={t(`maps.modes.${mode}`)}
              accessibilityLabel={t(`maps.modeLabels.${mode}`)}
              onPress={() => navigation.navigate('MapQuiz', { layerId, mode })}
            />
          ))}
        </ButtonRow>
      }
    >
      <MapExplorer
        key={layerId}
        layerId={layerId}
        scene={getMapScene(layerId)}
        onSelectionChange={playSelectionHaptic}
      />
    </Screen>
  );
}
