import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { type ItemMarker, SECTION_NUMERALS } from '@/domain/simulations/itemLocations';

import { ItemButtons } from './ItemButtons';

type Props = { markers: ItemMarker[]; currentItemId: string; onSelect: (itemId: string) => void };

/** The section switch, above the items of the current section. */
export function SectionNavigator({ markers, currentItemId, onSelect }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const currentSectionIndex = markers.find(({ id }) => id === currentItemId)?.sectionIndex;
  const sectionMarkers = markers.filter(({ sectionIndex }) => sectionIndex === currentSectionIndex);

  function openSection(index: number): void {
    const firstMarker = markers.find(({ sectionIndex }) => sectionIndex === index);
    if (firstMarker) onSelect(firstMarker.id);
  }

  return (
    <View style={styles.navigator}>
      <SegmentedControl
        accessibilityLabel={t('runner.sectionPicker')}
        options={SECTION_NUMERALS.map((numeral, index) => ({
          value: index,
          label: t(`shortSections.${numeral}`),
          accessibilityLabel: t(`sections.${numeral}`),
        }))}
        selectedValue={currentSectionIndex}
        onSelect={openSection}
      />
      {sectionMarkers.length > 1 && (
        <ItemButtons markers={sectionMarkers} currentItemId={currentItemId} onSelect={onSelect} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { gap: SPACING.md, marginTop: SPACING.lg },
});
