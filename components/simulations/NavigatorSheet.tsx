import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { type ItemMarker, SECTION_NUMERALS } from '@/domain/simulations/itemLocations';

import { AnswerCounts } from './AnswerCounts';
import { ItemButtons } from './ItemButtons';

type Props = {
  isVisible: boolean;
  markers: ItemMarker[];
  currentItemId: string;
  onSelect: (itemId: string) => void;
  onLeave: () => void;
  onClose: () => void;
};

export function NavigatorSheet({
  isVisible,
  markers,
  onLeave,
  onClose,
  ...buttonProps
}: Props): ReactElement {
  const { t } = useTranslation('simulations');
  return (
    <Sheet
      isVisible={isVisible}
      title={t('runner.navigator')}
      onClose={onClose}
      footer={
        <Button variant="secondary" icon={LogOut} label={t('runner.leave')} onPress={onLeave} />
      }
    >
      <AnswerCounts markers={markers} />
      {SECTION_NUMERALS.map((numeral, index) => (
        <View key={numeral} style={styles.section}>
          <SectionHeader title={t(`sections.${numeral}`)} />
          <ItemButtons
            {...buttonProps}
            markers={markers.filter(({ sectionIndex }) => sectionIndex === index)}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
