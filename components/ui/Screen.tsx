import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  type ColorToken,
  MAX_GRID_WIDTH,
  MAX_READING_WIDTH,
  RADII,
  SPACING,
} from '@/constants/theme';

import { createStyleHook, useTheme } from './theme';
import { useIsWideLayout } from './useIsWideLayout';

/** The bottom padding of a text field and one line of its error text. */
const DEFAULT_CARET_CLEARANCE = 48;

type Props = {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Drawn behind `header`, at the full width of the screen. */
  headerBackdrop?: ReactNode;
  /** Fixed below the content and above the keyboard: the screen's main actions. */
  footer?: ReactNode;
  footerColor?: ColorToken;
  /** Pass false when `children` is a virtualized list or fills the screen. It then gets no padding. */
  isScrollable?: boolean;
  width?: 'reading' | 'grid';
  /** The height below the caret that stays visible above the footer and the keyboard. */
  caretClearance?: number;
  scrollViewProps?: ComponentProps<typeof KeyboardAwareScrollView>;
};

/** The frame of every screen: background, safe areas, column width, scrolling and the keyboard. */
export function Screen({
  children,
  header,
  headerBackdrop,
  footer,
  footerColor = 'surface',
  isScrollable = true,
  width = 'reading',
  caretClearance = DEFAULT_CARET_CLEARANCE,
  scrollViewProps,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isWideLayout = useIsWideLayout();

  // The tab bar clears the home indicator, except in a wide layout, where it is a side rail.
  const bottomInset = isTab && !isWideLayout ? 0 : insets.bottom;
  const footerHeightAboveKeyboard = footer ? footerHeight - bottomInset : 0;
  const contentBottomInset = footer ? 0 : bottomInset;
  const columnStyle = [
    styles.column,
    { maxWidth: width === 'grid' ? MAX_GRID_WIDTH : MAX_READING_WIDTH },
  ];

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header && (
        <View>
          {headerBackdrop}
          <View style={[columnStyle, styles.header]}>{header}</View>
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeightAboveKeyboard + caretClearance}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          {...scrollViewProps}
          contentContainerStyle={[
            columnStyle,
            styles.content,
            { paddingBottom: contentBottomInset + SPACING.xxl },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeightAboveKeyboard}
          style={[columnStyle, styles.fixedContent, { marginBottom: contentBottomInset }]}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors[footerColor], paddingBottom: bottomInset },
            ]}
          >
            <View style={[columnStyle, styles.footerContent]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  fixedContent: { flex: 1 },
  footer: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  footerContent: { gap: SPACING.md, padding: SPACING.lg },
}));
