import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { createStyleHook } from '@/components/ui/theme';
import { RADII, SPACING } from '@/constants/theme';

import { formatHour } from './formatHour';

const HOURS_PER_DAY = 24;

type Props = { hour: number; onChange: (hour: number) => void };

export function HourStepper({ hour, onChange }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        accessibilityLabel={t('earlierHour')}
        onPress={() => onChange((hour + HOURS_PER_DAY - 1) % HOURS_PER_DAY)}
      />
      <AppText aria-live="polite" variant="title" color="primaryText">
        {formatHour(hour)}
      </AppText>
      <IconButton
        icon={Plus}
        accessibilityLabel={t('laterHour')}
        onPress={() => onChange((hour + 1) % HOURS_PER_DAY)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    backgroundColor: colors.primaryContainer,
    borderRadius: RADII.card,
  },
}));
