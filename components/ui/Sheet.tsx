import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CHROME_FONT_SCALE, RADII, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SlideInView } from './SlideInView';
import { createStyleHook } from './theme';
import { useFocusedInputScroll } from './useFocusedInputScroll';

type Props = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Fixed below the scrolling content and above the keyboard. */
  footer?: ReactNode;
};

function SheetContent({
  title,
  onClose,
  children,
  footer,
}: Omit<Props, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { scrollViewRef, contentRef } = useFocusedInputScroll();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <SlideInView style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon={X} variant="plain" accessibilityLabel={t('close')} onPress={onClose} />
        </View>
        <ScrollView ref={scrollViewRef} tabIndex={0} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </SlideInView>
    </KeyboardAvoidingView>
  );
}

/** A modal bottom sheet. The backdrop, the close button and Android back call `onClose`. */
export function Sheet({ isVisible, ...contentProps }: Props): ReactElement {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={contentProps.title}
      onRequestClose={contentProps.onClose}
    >
      {/* The modal fills the display, whichever insets its parent has consumed. */}
      <SafeAreaProvider>
        <SheetContent {...contentProps} />
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
