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
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch accessible aria-label={rowProps.title} value={isOn} onValueChange={onChange} />
      }
    />
  );
}
