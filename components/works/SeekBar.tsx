import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/components/ui/theme';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { formatPlaybackTime } from '@/domain/works/playback';

type Props = {
  positionSeconds: number;
  durationSeconds: number;
  onSeek: (positionSeconds: number) => void;
};

function TimeLabel({ seconds }: { seconds: number }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.time}
    >
      {formatPlaybackTime(seconds)}
    </AppText>
  );
}

export function SeekBar({ positionSeconds, durationSeconds, onSeek }: Props): ReactElement {
  const { t } = useTranslation('works');
  const { colors } = useTheme();
  // The slider's value stays at `startSeconds` during a drag, so that playback cannot move the thumb.
  const [drag, setDrag] = useState<{ startSeconds: number; targetSeconds: number }>();

  return (
    <View style={styles.row}>
      <TimeLabel seconds={drag?.targetSeconds ?? positionSeconds} />
      <Slider
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSeconds)}
        aria-valuenow={Math.floor(positionSeconds)}
        aria-valuetext={formatPlaybackTime(positionSeconds)}
        disabled={durationSeconds === 0}
        maximumValue={Math.max(durationSeconds, 1)}
        value={drag?.startSeconds ?? positionSeconds}
        onSlidingStart={(targetSeconds) =>
          setDrag({ startSeconds: positionSeconds, targetSeconds })
        }
        onValueChange={(targetSeconds) =>
          setDrag((current) => current && { ...current, targetSeconds })
        }
        onSlidingComplete={(targetSeconds) => {
          setDrag(undefined);
          onSeek(targetSeconds);
        }}
        minimumTrackTintColor={colors.primaryText}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primaryText}
        style={styles.slider}
      />
      <TimeLabel seconds={durationSeconds} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
  time: { minWidth: 32 },
});
