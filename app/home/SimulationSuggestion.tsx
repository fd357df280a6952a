import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { LinkCard } from '@/components/ui/LinkCard';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import { TRACK_SUBJECT_IDS } from '@/domain/simulations/tracks';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectDueSimulationTrack } from '@/store/progress/dueSimulation';

type Props = { todayStartMs: number };

export function SimulationSuggestion({ todayStartMs }: Props): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const track = useFocusedSelector((state) => selectDueSimulationTrack(state, todayStartMs));
  if (!track) return null;

  const subjectId = TRACK_SUBJECT_IDS[track];
  return (
    <LinkCard
      title={t('simulation.title')}
      subtitle={t('simulation.subtitle', { subject: t(`common:subjects.${subjectId}`) })}
      leading={<IconTile icon={Timer} gradient={SUBJECT_THEMES[subjectId].iconGradient} />}
      onPress={() => navigation.navigate('Tabs', { screen: 'Simulations', params: { track } })}
    />
  );
}
