import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';

const FORMAT_BUTTONS = [
  { format: 'bold', icon: Bold },
  { format: 'italic', icon: Italic },
  { format: 'heading', icon: Heading },
  { format: 'bulletList', icon: List },
  { format: 'orderedList', icon: ListOrdered },
] as const;

type Format = (typeof FORMAT_BUTTONS)[number]['format'];

type Props = {
  formats: Record<Format, { isActive: boolean | undefined; onToggle: () => void }>;
  onUndo: () => void;
  children: ReactNode;
};

/** The editing surface, with the toolbar below it so that it sits on the keyboard. */
export function EditorFrame({ formats, onUndo, children }: Props): ReactElement {
  const { t } = useTranslation('notes');
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      {children}
      <View style={styles.toolbar}>
        {FORMAT_BUTTONS.map(({ format, icon }) => {
          const { isActive = false, onToggle } = formats[format];
          return (
            <Touchable
              key={format}
              role="checkbox"
              aria-checked={isActive}
              aria-label={t(`formats.${format}`)}
              onPress={() => onToggle()}
              style={[styles.button, isActive && styles.activeButton]}
            >
              <Icon icon={icon} color={isActive ? 'primaryText' : 'textSecondary'} />
            </Touchable>
          );
        })}
        <IconButton icon={Undo2} variant="plain" accessibilityLabel={t('undo')} onPress={onUndo} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    flex: 1,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.xs,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.small },
  activeButton: { backgroundColor: colors.primaryContainer },
}));
