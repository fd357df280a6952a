import Archive from 'lucide-react-native/icons/archive';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchiveIntro } from '@/components/simulations/ArchiveIntro';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconTile } from '@/components/ui/IconTile';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { GRADIENTS } from '@/constants/theme';
import { listStudentTracks } from '@/domain/simulations/tracks';
import { useAppSelector } from '@/hooks/useStore';
import { selectAttempts } from '@/store/simulations/attemptSelectors';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

import type { TabScreenProps } from '../navigation/routeTypes';
import { AttemptHistory } from './AttemptHistory';
import { PaperList } from './PaperList';
import { RunningAttempts } from './RunningAttempts';

export function SimulationsScreen({
  navigation,
  route,
}: TabScreenProps<'Simulations'>): ReactElement {
  const { t } = useTranslation(['simulations', 'pastPapers']);
  const tracks = listStudentTracks(useAppSelector(selectChosenSubjects));
  const track = tracks.find((value) => value === route.params?.track) ?? tracks[0];
  const attempts = useAppSelector(selectAttempts);
  const trackAttempts = attempts.filter((attempt) => attempt.track === track);
  const finishedAttempts = trackAttempts.filter(({ state }) => state !== 'in_progress');

  return (
    <Screen width="grid" header={<ScreenHeader title={t('title')} />}>
      <RunningAttempts />
      {track && attempts.length === 0 && <ArchiveIntro />}
      <View>
        <LinkCard
          title={t('pastPapers:title')}
          subtitle={t('pastPapers:subtitle')}
          leading={<IconTile icon={Archive} gradient={GRADIENTS.amber} />}
          onPress={() => navigation.navigate('PastPapers')}
        />
      </View>
      {tracks.length > 1 && (
        <ChipGroup
          accessibilityLabel={t('archive.trackPicker')}
          options={tracks.map((value) => ({ value, label: t(`tracks.${value}`) }))}
          selectedValue={track}
          onSelect={(value) => navigation.setParams({ track: value })}
        />
      )}
      {track ? (
        <>
          {finishedAttempts.length > 0 && <AttemptHistory attempts={finishedAttempts} />}
          <PaperList track={track} attempts={trackAttempts} />
          {finishedAttempts.length === 0 && <AttemptHistory attempts={finishedAttempts} />}
        </>
      ) : (
        <StateView
          icon={Timer}
          title={t('archive.noTrackTitle')}
          message={t('archive.noTrackMessage')}
          action={{
            label: t('archive.chooseSubjects'),
            onPress: () => navigation.navigate('SubjectChoice'),
          }}
        />
      )}
    </Screen>
  );
}
