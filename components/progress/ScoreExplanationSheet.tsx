import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { GRADIENTS } from '@/constants/theme';
import { SCORE_PART_NAMES, SCORE_WEIGHTS } from '@/domain/progress/preparationScore';

const PART_ICONS = {
  coverage: { icon: BookOpen, gradient: GRADIENTS.blue },
  retention: { icon: Layers, gradient: GRADIENTS.violet },
  simulation: { icon: Timer, gradient: GRADIENTS.amber },
};

type Props = { isVisible: boolean; onClose: () => void };

export function ScoreExplanationSheet({ isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Sheet isVisible={isVisible} title={t('score.explanationTitle')} onClose={onClose}>
      {SCORE_PART_NAMES.map((name) => {
        const weight = t('score.weight', { percent: Math.round(SCORE_WEIGHTS[name] * 100) });
        return (
          <ListRow
            key={name}
            title={`${t(`score.parts.${name}`)} · ${weight}`}
            subtitle={t(`score.explanations.${name}`)}
            leading={<IconTile {...PART_ICONS[name]} />}
          />
        );
      })}
      <AppText color="textSecondary">{t('score.explanationNote')}</AppText>
    </Sheet>
  );
}
