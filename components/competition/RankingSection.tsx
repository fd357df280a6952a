import Medal from 'lucide-react-native/icons/medal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GRADIENTS, SPACING } from '@/constants/theme';
import type {
  CompetitionPeriod,
  RankedEntry,
  Ranking,
} from '@/domain/competition/competitionContracts';

import { Podium } from './Podium';
import { RankingRow } from './RankingRow';

const PODIUM_ENTRY_COUNT = 3;

type Props = { ranking: Ranking; period: CompetitionPeriod };

export function RankingSection({ ranking, period }: Props): ReactElement {
  const { t } = useTranslation('competition');
  const { topEntries, ownEntry, entryCount } = ranking;

  function renderRows(entries: RankedEntry[]): ReactElement {
    return (
      <Card style={styles.rows}>
        <View role="list">
          {entries.map((entry) => (
            <RankingRow key={entry.entryId} entry={entry} isOwn={entry.rank === ownEntry?.rank} />
          ))}
        </View>
      </Card>
    );
  }

  if (topEntries.length === 0) {
    return (
      <Card>
        <ListRow
          title={t('ranking.emptyTitle')}
          subtitle={t(`ranking.emptyMessage.${period}`)}
          leading={<IconTile icon={Medal} gradient={GRADIENTS.amber} />}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('ranking.title')}
        caption={t('ranking.entryCount', { count: entryCount })}
      />
      <Card>
        <Podium ranking={ranking} />
      </Card>
      {topEntries.length > PODIUM_ENTRY_COUNT && renderRows(topEntries.slice(PODIUM_ENTRY_COUNT))}
      {ownEntry && ownEntry.rank > topEntries.length && renderRows([ownEntry])}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('ranking.tieRule')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { padding: SPACING.sm },
});
