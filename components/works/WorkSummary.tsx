import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { SPACING } from '@/constants/theme';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import type { WorkOutline } from '@/domain/works/workSchema';

import { GENRE_THEMES } from './genreThemes';

type Props = { work: WorkOutline; badgeLabels: readonly string[] };

export function WorkSummary({ work, badgeLabels }: Props): ReactElement {
  return (
    <SummaryCard gradient={SUBJECT_THEMES.romanian.cardGradient}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" color="onPrimary">
            {work.title}
          </AppText>
          <AppText color="onPrimary">{work.author}</AppText>
        </View>
        <Icon icon={GENRE_THEMES[work.genre].icon} color="onPrimary" size={36} strokeWidth={1.5} />
      </View>
      <View style={styles.badges}>
        {badgeLabels.map((label) => (
          <Badge key={label} tone="onGradient" label={label} />
        ))}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
