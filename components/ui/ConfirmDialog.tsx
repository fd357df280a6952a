import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { GRADIENTS, RADII, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import { createStyleHook } from './theme';

type Props = {
  isVisible: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirming?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirming = false,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  // A Paper modal is a view in the app's window, so an open keyboard would cover its buttons.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  // Paper's Dialog does not pass on `overlayAccessibilityLabel`, whose default is in English.
  return (
    <Portal>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel={t('closeDialog')}
        onDismiss={onCancel}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.content}>
          <View style={styles.icon}>
            <IconTile
              icon={icon}
              gradient={isDestructive ? GRADIENTS.rose : GRADIENTS.violet}
              size={64}
            />
          </View>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              variant="secondary"
              size="compact"
              label={cancelLabel ?? t('cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              size="compact"
              label={confirmLabel}
              isLoading={isConfirming}
              onPress={onConfirm}
              style={styles.button}
            />
          </ButtonRow>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook((colors) => ({
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
  actions: { padding: SPACING.lg },
  button: { flexGrow: 1 },
  icon: { alignItems: 'center' },
}));
