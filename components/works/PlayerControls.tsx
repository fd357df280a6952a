import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { createStyleHook, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_FONT_SCALE, RADII, SHADOWS } from '@/constants/theme';
import { getNextPlaybackRate, type PlaybackState } from '@/domain/works/playback';

import { SeekBar } from './SeekBar';
import { SkipButton } from './SkipButton';

const SKIP_SECONDS = 15;
const PLAY_BUTTON_SIZE = 64;

type Props = {
  state: PlaybackState;
  rate: number;
  onPlay: () => void;
  onPause: () => void;
  onSeek: (positionSeconds: number) => void;
  onRateChange: (rate: number) => void;
};

export function PlayerControls({
  state: { status, positionSeconds, durationSeconds },
  rate,
  onPlay,
  onPause,
  onSeek,
  onRateChange,
}: Props): ReactElement {
  const { t } = useTranslation('works');
  const styles = useStyles();
  const { colors } = useTheme();
  const isBuffering = status === 'buffering';
  const canPause = status === 'playing' || isBuffering;

  function seekByOffset(offsetSeconds: number): void {
    onSeek(positionSeconds + offsetSeconds);
  }

  return (
    <View>
      <SeekBar
        positionSeconds={positionSeconds}
        durationSeconds={durationSeconds}
        onSeek={onSeek}
      />
      <View style={styles.buttons}>
        <View style={styles.outerControl}>
          <IconButton
            variant="plain"
            icon={SkipBack}
            accessibilityLabel={t('player.restart')}
            onPress={() => onSeek(0)}
          />
        </View>
        <SkipButton offsetSeconds={-SKIP_SECONDS} onSkip={seekByOffset} />
        <Touchable
          aria-label={t(canPause ? 'player.pause' : 'player.play')}
          aria-busy={isBuffering}
          onPress={canPause ? onPause : onPlay}
          style={styles.playButton}
        >
          {isBuffering ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon icon={canPause ? Pause : Play} color="onPrimary" size={28} />
          )}
        </Touchable>
        <SkipButton offsetSeconds={SKIP_SECONDS} onSkip={seekByOffset} />
        <Touchable
          aria-label={t('player.rateLabel', { rate })}
          onPress={() => onRateChange(getNextPlaybackRate(rate))}
          style={styles.outerControl}
        >
          <AppText
            variant="label"
            color="primaryText"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {t('player.rate', { rate })}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
  },
  outerControl: { minWidth: 56, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.raised,
  },
}));
