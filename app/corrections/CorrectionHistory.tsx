import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionBadge } from '@/components/corrections/CorrectionBadge';
import { LoadFailure } from '@/components/corrections/LoadFailure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import { useCorrectionList } from '@/hooks/corrections/useCorrectionList';
import { formatDate } from '@/locales/formatDate';

const PAGE_SIZE = 20;

type Props = { uid: string; beforeMs?: number; emptyState?: ReactElement };

/** One page of the corrections created before `beforeMs`, and on request the pages after it. */
export function CorrectionHistory({
  uid,
  beforeMs = Number.MAX_SAFE_INTEGER,
  emptyState,
}: Props): ReactElement | undefined {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  const [isNextPageOpen, setIsNextPageOpen] = useState(false);
  const {
    data: summaries,
    isLoading,
    error,
    refetch,
  } = useCorrectionList(uid, {
    where: [['createdAt', '<', beforeMs]],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });

  if (isLoading) return <Skeleton layout="list" />;
  if (!summaries) return <LoadFailure error={error} onRetry={refetch} />;
  const oldestSummary = summaries.at(-1);
  if (!oldestSummary) return emptyState;

  return (
    <>
      {summaries.map((summary) => (
        <Card
          key={summary.id}
          onPress={() => navigation.navigate('Correction', { correctionId: summary.id })}
        >
          <ListRow
            title={summary.title}
            subtitle={formatDate(summary.createdAt, 'dayMonthTime')}
            leading={<SubjectIcon subjectId={summary.subjectId} />}
            trailing={<CorrectionBadge summary={summary} />}
          />
        </Card>
      ))}
      {isNextPageOpen && <CorrectionHistory uid={uid} beforeMs={oldestSummary.createdAt} />}
      {!isNextPageOpen && summaries.length === PAGE_SIZE && (
        <Button variant="text" label={t('list.more')} onPress={() => setIsNextPageOpen(true)} />
      )}
    </>
  );
}
