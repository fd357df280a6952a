import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Exercise } from '@/domain/exercises/exerciseSchema';
import { useCollectionLoad } from '@/hooks/useCollectionLoad';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/locales/formatDate';
import { selectExerciseAttempts } from '@/store/exercises/attempts';
import { selectDraft, updateDraft } from '@/store/exercises/drafts';

type Props = { exercise: Exercise; onReuse: () => void };

/** Loads the attempt log. A text can be copied only into an empty draft, which it would replace. */
export function EarlierAnswerList({ exercise, onReuse }: Props): ReactNode {
  const { t } = useTranslation('exercises');
  const dispatch = useAppDispatch();
  const { loadStatus, retryLoad } = useCollectionLoad('attempts');
  const attempts = useAppSelector((state) => selectExerciseAttempts(state, exercise.id));
  const isDraftEmpty = useAppSelector(
    (state) => selectDraft(state, exercise.id).text.trim() === '',
  );

  function reuseText(text: string): void {
    dispatch(updateDraft(exercise.id, { text }));
    onReuse();
  }

  if (loadStatus === 'failed') return <ErrorState onRetry={retryLoad} />;
  if (loadStatus !== 'loaded') return <Skeleton layout="text" />;
  return attempts.map(({ id, answeredAt, answerText, awardedPoints = 0, isCorrect }) => (
    <Card key={id}>
      <ListRow
        title={formatDate(answeredAt, 'dayMonthTime')}
        trailing={
          <Badge
            tone={isCorrect ? 'success' : 'warning'}
            label={`${awardedPoints} / ${exercise.points}`}
          />
        }
      />
      <AppText selectable variant="reading">
        {answerText || t('earlierAnswers.onPaper')}
      </AppText>
      {isDraftEmpty && answerText !== '' && (
        <Button
          variant="secondary"
          size="compact"
          label={t('earlierAnswers.reuse')}
          onPress={() => reuseText(answerText)}
        />
      )}
    </Card>
  ));
}
