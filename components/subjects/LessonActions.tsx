import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TONES } from '@/constants/theme';

type Props = { isCovered: boolean; onToggleCovered: () => void; onPractice: () => void };

export function LessonActions({ isCovered, onToggleCovered, onPractice }: Props): ReactElement {
  const { t } = useTranslation('subjects');
  const { colors } = useTheme();
  const tone = isCovered ? TONES.success : TONES.primary;

  return (
    <ButtonRow>
      <Touchable
        role="checkbox"
        aria-checked={isCovered}
        onPress={onToggleCovered}
        style={[styles.toggle, { backgroundColor: colors[tone.container] }]}
      >
        <Icon icon={isCovered ? CircleCheck : Circle} color={tone.text} size={18} />
        <AppText variant="subheading" color={tone.text} style={styles.label}>
          {t('lesson.markCovered')}
        </AppText>
      </Touchable>
      <Button label={t('practice')} trailingIcon={ArrowRight} onPress={onPractice} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.medium,
  },
  label: { flexShrink: 1 },
});
