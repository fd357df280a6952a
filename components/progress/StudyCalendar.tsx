import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/constants/theme';
import { listMonthWeeks } from '@/domain/progress/studyDays';
import { getLocalDayKey } from '@/domain/time/localDays';
import { formatDate } from '@/locales/formatDate';

import { CalendarDay } from './CalendarDay';

type Props = { studyDayKeys: ReadonlySet<string>; todayStartMs: number };

/** One month at a time, from the month of the first study day to the current one. */
export function StudyCalendar({ studyDayKeys, todayStartMs }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStartMs = addMonths(startOfMonth(todayStartMs), monthOffset).getTime();
  const monthStartKey = getLocalDayKey(monthStartMs);
  const hasEarlierStudyDay = [...studyDayKeys].some((dayKey) => dayKey < monthStartKey);
  const weekdayLabels = t('calendar.weekdays').split(' ');

  return (
    <Card>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('calendar.previousMonth')}
          isDisabled={!hasEarlierStudyDay}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText role="heading" variant="subheading" align="center" style={styles.cell}>
          {formatDate(monthStartMs, 'monthYear')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t('calendar.nextMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View style={styles.weeks}>
        <View aria-hidden style={styles.row}>
          {weekdayLabels.map((label) => (
            <AppText
              key={label}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.cell}
            >
              {label}
            </AppText>
          ))}
        </View>
        {listMonthWeeks(monthStartMs).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((dayStartMs, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {dayStartMs !== null && (
                  <CalendarDay
                    dayStartMs={dayStartMs}
                    isStudyDay={studyDayKeys.has(getLocalDayKey(dayStartMs))}
                    isToday={dayStartMs === todayStartMs}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('calendar.hint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  weeks: { gap: SPACING.xs },
});
