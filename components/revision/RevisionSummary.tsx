import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';
import { StatRow } from '@/components/ui/StatRow';
import type { RatingCounts } from '@/domain/flashcards/reviewSession';

export function RevisionSummary({ ratingCounts }: { ratingCounts: RatingCounts }): ReactElement {
  const { t } = useTranslation('revision');
  return (
    <StateView icon={PartyPopper} title={t('summary.title')} message={t('summary.message')}>
      <StatRow
        stats={[
          { value: ratingCounts.good, label: t('summary.recalled') },
          { value: ratingCounts.again, label: t('summary.repeated') },
        ]}
      />
    </StateView>
  );
}
