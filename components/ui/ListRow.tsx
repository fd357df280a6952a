import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsTextEnlarged } from './useIsTextEnlarged';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true with `onPress`. Set it on a row inside a pressable `Card`. */
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: Props): ReactElement {
  // An enlarged badge or button would leave no width for the title, so it may move to a second line.
  const canWrap = useIsTextEnlarged() && Boolean(trailing);
  const rowStyle = [styles.row, canWrap && styles.wrappingRow];

  const content = (
    <>
      {leading}
      <View style={[styles.texts, canWrap && styles.wideTexts]}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: { flexWrap: 'wrap' },
  texts: { flex: 1, gap: 2 },
  wideTexts: { minWidth: '60%' },
});
