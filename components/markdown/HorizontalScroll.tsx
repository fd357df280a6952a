import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/components/ui/theme';
import { RADII } from '@/constants/theme';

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
  const isOverflowing = contentWidth > Math.ceil(viewportWidth);

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      tabIndex={isOverflowing ? 0 : undefined}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={[styles.viewport, isFramed && styles.frame, style]}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewport: { flexGrow: 0, maxWidth: '100%' },
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.small,
    borderWidth: 1,
  },
  content: { flexGrow: 1 },
}));
