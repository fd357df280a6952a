import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';

import { RADII } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  accessibilityLabel: string;
  items: readonly { label: string; icon: LucideIcon; onPress: () => void }[];
};

export function OverflowMenu({ accessibilityLabel, items }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const button = (
    <IconButton
      icon={EllipsisVertical}
      accessibilityLabel={accessibilityLabel}
      onPress={() => setIsOpen(true)}
    />
  );

  // A closed Paper menu plays its hide animation on mount, which cancels an opening during it.
  if (!isOpen) return button;
  return (
    <Menu
      visible
      overlayAccessibilityLabel={t('closeMenu')}
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      anchor={button}
      contentStyle={styles.menu}
    >
      {items.map(({ label, icon, onPress }) => (
        <Menu.Item
          key={label}
          title={label}
          leadingIcon={() => <Icon icon={icon} color="textSecondary" size={22} />}
          onPress={() => {
            setIsOpen(false);
            onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: RADII.medium },
});
