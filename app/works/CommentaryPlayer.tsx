import { VideoView } from 'expo-video';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { AudioProblemNotice } from '@/components/works/AudioProblemNotice';
import { PlayerControls } from '@/components/works/PlayerControls';
import { TranscriptCard } from '@/components/works/TranscriptCard';
import { WorkSummary } from '@/components/works/WorkSummary';
import { parseTranscript } from '@/domain/works/transcript';
import type { WorkOutline } from '@/domain/works/workSchema';
import { useAudioPlayer } from '@/hooks/works/useAudioPlayer';
import { useAudioSource } from '@/hooks/works/useAudioSource';

import { DownloadCard } from './DownloadCard';

type Props = { work: WorkOutline; script: string; onBack: () => void };

export function CommentaryPlayer({ work, script, onBack }: Props): ReactElement {
  const { t } = useTranslation(['works', 'common']);
  const transcript = useMemo(() => parseTranscript(script), [script]);
  const lookup = useAudioSource(work.id);
  const source = lookup.status === 'ready' ? lookup.source : undefined;
  const { player, state, rate, changeRate } = useAudioPlayer(work, transcript, source);
  const status = state.status === 'failed' ? 'failed' : lookup.status;
  const problem = status === 'loading' || status === 'ready' ? undefined : status;
  const isSpeech = source?.kind === 'speech';

  function renderFooter(): ReactElement {
    if (problem) {
      return (
        <>
          <Button label={t('common:retry')} onPress={lookup.reload} />
          {problem !== 'noVoice' && !isSpeech && (
            <Button
              variant="secondary"
              label={t('commentary.switchToSpeech')}
              onPress={lookup.switchToSpeech}
            />
          )}
        </>
      );
    }
    if (!player) return <Button isLoading label={t('common:loading')} onPress={lookup.reload} />;

    return (
      <PlayerControls
        state={state}
        rate={rate}
        onPlay={player.play}
        onPause={player.pause}
        onSeek={player.seekTo}
        onRateChange={changeRate}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('commentary.title')} subtitle={work.title} onBack={onBack} />}
      footer={renderFooter()}
    >
      {problem ? (
        <AudioProblemNotice problem={problem} />
      ) : (
        <WorkSummary
          work={work}
          badgeLabels={[t(`commentary.sources.${source?.kind ?? 'unknown'}`)]}
        />
      )}
      {source && !isSpeech && (
        <DownloadCard
          workId={work.id}
          onRemoved={source.kind === 'download' ? lookup.reload : undefined}
        />
      )}
      <SectionHeader title={t('commentary.transcript')} />
      <TranscriptCard
        transcript={transcript}
        activeStartSeconds={isSpeech ? state.positionSeconds : undefined}
      />
      {Platform.OS === 'web' && player?.videoPlayer && (
        <View style={styles.hidden}>
          <VideoView player={player.videoPlayer} nativeControls={false} playsInline />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
