import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { GRADIENTS } from '@/constants/theme';
import type { WorkOutline } from '@/domain/works/workSchema';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectEssayStatus } from '@/store/works/workProgress';

type Props = { work: WorkOutline; onPress: () => void };

export function EssayRow({ work, onPress }: Props): ReactElement {
  const { t } = useTranslation('works');
  const status = useFocusedSelector((state) => selectEssayStatus(state, work));
  const hint = t(work.genre === 'criticism' ? 'practice.argumentHint' : 'practice.essayHint');
  return (
    <ListRow
      title={t('practice.workEssay')}
      subtitle={status === 'notStarted' ? hint : t(`practice.essayStatus.${status}`)}
      leading={<IconTile icon={PenLine} gradient={GRADIENTS.amber} />}
      onPress={onPress}
    />
  );
}
