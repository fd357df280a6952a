import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import type { Gradient } from '@/constants/theme';

type Props = {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  gradient: Gradient;
  /** Replaces the chevron with a spinner, and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
};

export function ActionRow({ icon, gradient, isBusy, onPress, ...texts }: Props): ReactElement {
  return (
    <ListRow
      {...texts}
      leading={<IconTile icon={icon} gradient={gradient} />}
      trailing={isBusy && <Spinner />}
      onPress={isBusy ? undefined : onPress}
    />
  );
}
