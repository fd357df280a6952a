import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/components/ui/theme';
import { MAX_CHROME_FONT_SCALE, RADII } from '@/constants/theme';
import { formatDate } from '@/locales/formatDate';

const DAY_SIZE = 34;

type Props = { dayStartMs: number; isStudyDay: boolean; isToday: boolean };

export function CalendarDay({ dayStartMs, isStudyDay, isToday }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const date = formatDate(dayStartMs, 'weekdayDayMonth');

  return (
    <View
      accessible
      role="img"
      aria-label={isStudyDay ? t('calendar.studyDay', { date }) : date}
      style={[styles.day, isStudyDay && styles.studyDay, isToday && styles.today]}
    >
      <AppText
        variant={isStudyDay || isToday ? 'label' : 'body'}
        color={isStudyDay ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {new Date(dayStartMs).getDate()}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  studyDay: { backgroundColor: colors.primary },
  today: { borderWidth: 2, borderColor: colors.textPrimary },
}));
