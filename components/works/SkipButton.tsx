import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

type Props = {
  /** Negative for skipping backward. */
  offsetSeconds: number;
  onSkip: (offsetSeconds: number) => void;
};

export function SkipButton({ offsetSeconds, onSkip }: Props): ReactElement {
  const { t } = useTranslation('works');
  const isForward = offsetSeconds > 0;
  const seconds = Math.abs(offsetSeconds);

  return (
    <Touchable
      aria-label={t(isForward ? 'player.skipForward' : 'player.skipBackward', { seconds })}
      onPress={() => onSkip(offsetSeconds)}
      style={styles.button}
    >
      <Icon icon={isForward ? RotateCw : RotateCcw} size={40} strokeWidth={1.25} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1} style={styles.seconds}>
        {seconds}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  seconds: { position: 'absolute' },
});
