import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/components/ui/theme';
import { RADII } from '@/constants/theme';

const RING_WIDTH = 3;

type Props = { nickname: string | undefined; isOwn: boolean; size: number; ringColor?: string };

export function Avatar({ nickname, isOwn, size, ringColor }: Props): ReactElement {
  const { colors } = useTheme();
  const initial = nickname?.match(/\p{L}/u)?.[0].toUpperCase() ?? '?';
  const backgroundColor = isOwn ? colors.primary : colors.primaryContainer;

  return (
    <View
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor },
        ringColor !== undefined && { borderWidth: RING_WIDTH, borderColor: ringColor },
      ]}
    >
      <AppText
        variant={ringColor ? 'heading' : 'label'}
        color={isOwn ? 'onPrimary' : 'primaryText'}
        allowFontScaling={false}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
