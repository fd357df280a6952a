import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/StatRow';
import type { ItemMarker } from '@/domain/simulations/itemLocations';

export function AnswerCounts({ markers }: { markers: ItemMarker[] }): ReactElement {
  const { t } = useTranslation('simulations');
  const answeredCount = markers.filter((marker) => marker.isAnswered).length;
  const bookmarkCount = markers.filter((marker) => marker.isBookmarked).length;
  return (
    <StatRow
      stats={[
        { value: answeredCount, label: t('runner.answered') },
        { value: markers.length - answeredCount, label: t('runner.unanswered') },
        { value: bookmarkCount, label: t('runner.bookmarked') },
      ]}
    />
  );
}
