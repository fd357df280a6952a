import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_CHROME_FONT_SCALE, NARROW_LAYOUT_MAX_WIDTH, SPACING } from '@/constants/theme';
import type { ExamPaper } from '@/domain/progress/examCalendar';
import { formatDate } from '@/locales/formatDate';

import { ExamCountdown } from './ExamCountdown';

type Props = { todayStartMs: number; papers: ExamPaper[] };

export function HomeHeader({ todayStartMs, papers }: Props): ReactElement {
  const { t } = useTranslation('home');
  const { width } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {formatDate(todayStartMs, 'weekdayDayMonth')}
        </AppText>
        <AppText
          role="heading"
          variant={width < NARROW_LAYOUT_MAX_WIDTH ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {t('greeting')}
        </AppText>
      </View>
      <ExamCountdown papers={papers} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
