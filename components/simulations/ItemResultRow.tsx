import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { ItemResult } from '@/domain/simulations/attemptSchemas';
import type { PaperItem } from '@/domain/simulations/paper';
import { type ItemScore, scoreItem } from '@/domain/simulations/scoreItem';

import { PointsBadge } from './PointsBadge';

type ItemStatus = 'blank' | 'correct' | 'incorrect' | 'open' | 'self' | 'correction';

function getItemStatus({ source, openPoints }: ItemScore, result?: ItemResult): ItemStatus {
  if (openPoints > 0) return 'open';
  if (source !== 'check') return source;
  return result?.verdict === 'correct' || result?.verdict === 'incorrect'
    ? result.verdict
    : 'blank';
}

type Props = { item: PaperItem; result: ItemResult | undefined; onPress: () => void };

export function ItemResultRow({ item, result, onPress }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const score = scoreItem(item, result);
  return (
    <ListRow
      title={t('itemTitle', { label: item.label })}
      subtitle={t(`result.itemStatuses.${getItemStatus(score, result)}`)}
      trailing={<PointsBadge {...score} maxPoints={item.points} />}
      onPress={onPress}
    />
  );
}
