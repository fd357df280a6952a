import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SlideInView } from './SlideInView';
import { createStyleHook } from './theme';

type Props = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Fixed below the scrolling content and above the keyboard. */
  footer?: ReactNode;
};

/** A modal bottom sheet. The backdrop, the close button and Android back call `onClose`. */
export function Sheet({ isVisible, title, onClose, children, footer }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <SlideInView style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              variant="plain"
              accessibilityLabel={t('close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </SlideInView>
      </KeyboardAvoidingView>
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
