import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  // Unlike View, the native Switch does not translate aria-label.
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
        />
      }
    />
  );
}
