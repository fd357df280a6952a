import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/theme';

/** Decorative. Shows an icon until the photo is available. */
export function PageThumbnail({ uri }: { uri: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Icon icon={FileText} color="textSecondary" />
      {uri !== null && <Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    width: 48,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    borderRadius: 8,
    borderWidth: 1,
  },
}));
