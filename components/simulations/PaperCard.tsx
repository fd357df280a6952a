import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import { SPACING } from '@/constants/theme';
import type { SimulationAttempt } from '@/domain/simulations/attemptSchemas';
import type { SimulationSummary } from '@/domain/simulations/paper';
import { hasFinalScore } from '@/domain/simulations/scorePaper';
import { TRACK_SUBJECT_IDS } from '@/domain/simulations/tracks';

import { usePaperTitle } from './usePaperTitle';

type Props = {
  paper: SimulationSummary;
  /** The attempts at `paper`, newest first. */
  attempts: SimulationAttempt[];
  isStarting: boolean;
  onStart: () => void;
  onResume: (attemptId: string) => void;
};

export function PaperCard({ paper, attempts, isStarting, onStart, onResume }: Props): ReactElement {
  const { t } = useTranslation(['simulations', 'common']);
  const title = usePaperTitle(paper);
  const runningAttempt = attempts.find(({ state }) => state === 'in_progress');
  const scaleScore = attempts.find(hasFinalScore)?.scaleScore;
  const startLabel = t(attempts.length > 0 ? 'archive.repeat' : 'archive.start');
  const label = runningAttempt ? t('common:continue') : startLabel;

  return (
    <Card style={styles.card}>
      <ListRow
        title={t('paperName', { paperNumber: paper.paperNumber })}
        subtitle={
          scaleScore === undefined
            ? t(`tracks.${paper.track}`)
            : t('archive.lastScore', { scaleScore })
        }
        leading={<SubjectIcon subjectId={TRACK_SUBJECT_IDS[paper.track]} />}
        trailing={
          <Button
            variant={runningAttempt ? 'primary' : 'secondary'}
            size="compact"
            label={label}
            accessibilityLabel={`${label}: ${title}`}
            isLoading={isStarting}
            onPress={runningAttempt ? () => onResume(runningAttempt.id) : onStart}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
