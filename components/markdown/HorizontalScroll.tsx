import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/theme';
import { RADII, SPACING } from '@/constants/theme';

const SCROLL_THROTTLE_MS = 100;

type Props = {
  children: ReactNode;
  isFramed?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
};

/** A row that fills the column, and scrolls sideways when its content is wider. */
export function HorizontalScroll({
  children,
  isFramed = false,
  style,
  contentStyle,
}: Props): ReactElement {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isOverflowing = contentWidth > Math.ceil(viewportWidth);

  return (
    <View style={[styles.container, isFramed && styles.frame, style]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        tabIndex={isOverflowing ? 0 : undefined}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
        style={styles.viewport}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
      {/* Without the indicator, a formula cut off between two terms would look complete. */}
      {isOverflowing && !isScrolled && (
        <View style={styles.overflowIndicator}>
          <Icon icon={ChevronRight} color="primaryText" size={16} strokeWidth={3} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { maxWidth: '100%' },
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.small,
    borderWidth: 1,
    overflow: 'hidden',
  },
  viewport: { flexGrow: 0 },
  content: { flexGrow: 1 },
  overflowIndicator: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
}));
