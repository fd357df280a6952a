import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { StatRow } from '@/components/ui/StatRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { GRADIENTS, SPACING } from '@/constants/theme';
import type { CompetitionWeek } from '@/domain/competition/competitionContracts';
import { formatDate } from '@/locales/formatDate';

function formatDeadline(t: TFunction<'competition'>, remainingMinutes: number): string {
  if (remainingMinutes === 0) return t('deadline.closed');
  const dayCount = Math.floor(remainingMinutes / minutesInDay);
  if (dayCount > 0) return t('deadline.days', { count: dayCount });
  const hourCount = Math.floor(remainingMinutes / minutesInHour);
  if (hourCount > 0) return t('deadline.hours', { count: hourCount });
  return t('deadline.minutes', { count: remainingMinutes });
}

function formatDay(date: string): string {
  return formatDate(parseISO(date).getTime(), 'dayMonth');
}

type Props = {
  week: CompetitionWeek;
  title: string;
  message: string;
  remainingMinutes: number;
  score: number | undefined;
};

export function WeekSummary({
  week,
  title,
  message,
  remainingMinutes,
  score,
}: Props): ReactElement {
  const { t } = useTranslation('competition');
  const { ownEntry } = week.ranking;
  const rankStats = ownEntry ? [{ value: ownEntry.rank, label: t('ownRank') }] : [];

  return (
    <SummaryCard>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="captionStrong" color="onPrimaryMuted">
            {formatDay(week.firstDate)} – {formatDay(week.lastDate)}
          </AppText>
          <AppText role="heading" variant="heading" color="onPrimary">
            {title}
          </AppText>
        </View>
        <IconTile icon={Trophy} gradient={GRADIENTS.amber} size={52} />
      </View>
      {score !== undefined && (
        <StatRow
          isOnGradient
          stats={[
            { value: `${score} / ${week.questions.length}`, label: t('ownScore') },
            ...rankStats,
          ]}
        />
      )}
      <AppText color="onPrimaryMuted">{message}</AppText>
      <Badge
        tone="onGradient"
        icon={remainingMinutes === 0 ? Flag : Clock}
        label={formatDeadline(t, remainingMinutes)}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
