import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { LinkCard } from '@/components/ui/LinkCard';
import { hasWriting } from '@/domain/simulations/answers';
import type { ItemResults } from '@/domain/simulations/attemptSchemas';
import type { PaperItem } from '@/domain/simulations/paper';
import { scoreItem } from '@/domain/simulations/scoreItem';

type Props = {
  items: PaperItem[];
  itemResults: ItemResults;
  onOpenItem: (item: PaperItem) => void;
};

/** Leads to the first written answer whose points rest on self-assessment. */
export function SimulationCorrectionLink({
  items,
  itemResults,
  onOpenItem,
}: Props): ReactElement | null {
  const { t } = useTranslation('corrections');
  const nextItem = items.find((item) => {
    const result = itemResults[item.id];
    return result && hasWriting(result.answer) && scoreItem(item, result).source === 'self';
  });

  if (!nextItem) return null;
  return (
    <LinkCard
      title={t('offer.simulation')}
      subtitle={t('offer.simulationHint')}
      leading={<IconTile icon={Sparkles} />}
      onPress={() => onOpenItem(nextItem)}
    />
  );
}
