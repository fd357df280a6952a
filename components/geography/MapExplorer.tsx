import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SPACING } from '@/constants/theme';
import type { LayerId } from '@/domain/geography/mapLayers';
import { getFeature } from '@/domain/geography/mapQuestions';
import type { MapFeature, MapScene } from '@/domain/geography/mapTypes';

import { MapCard } from './MapCard';

/** Holds three lines of description, so that a selection does not resize the map. */
const MIN_DETAILS_HEIGHT = 120;

type Props = { layerId: LayerId; scene: MapScene; onSelectionChange: () => void };

/** The labelled map of one layer, with an index of its names and the selected feature's details. */
export function MapExplorer({ layerId, scene, onSelectionChange }: Props): ReactElement {
  const { t } = useTranslation('geography');
  const [selectedFeature, setSelectedFeature] = useState<MapFeature>();
  const [focusedFeature, setFocusedFeature] = useState<MapFeature>();
  const nameOptions = scene.features
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => (first.value < second.value ? -1 : 1));

  function selectFeature(feature: MapFeature): void {
    setSelectedFeature(feature);
    AccessibilityInfo.announceForAccessibility(feature.description);
    onSelectionChange();
  }

  function focusFeature(featureId: string): void {
    const feature = getFeature(scene, featureId);
    selectFeature(feature);
    setFocusedFeature(feature);
  }

  return (
    <>
      <MapCard
        layerId={layerId}
        scene={scene}
        highlightsById={selectedFeature ? { [selectedFeature.id]: 'selected' } : {}}
        labeledFeatures={scene.features}
        focusedFeature={focusedFeature}
        onFeaturePress={selectFeature}
      />
      <ChipGroup
        accessibilityLabel={t(`layers.${layerId}.title`)}
        options={nameOptions}
        selectedValue={selectedFeature?.id}
        onSelect={focusFeature}
      />
      <Card style={styles.details}>
        <AppText variant="subheading">{selectedFeature?.name ?? t('maps.exploreTitle')}</AppText>
        <AppText color="textSecondary">
          {selectedFeature?.description ?? t('maps.exploreHint')}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    minHeight: MIN_DETAILS_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
