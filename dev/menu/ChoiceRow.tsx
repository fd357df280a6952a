import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useObservableState } from '@/hooks/useObservableState';
import type { ObservableState } from '@/store/ObservableState';

type Props<Value> = {
  title: string;
  state: ObservableState<Value>;
  options: readonly { value: Value; label: string }[];
};

export function ChoiceRow<Value extends string | number>({
  title,
  state,
  options,
}: Props<Value>): ReactElement {
  const selectedValue = useObservableState(state);
  return (
    <>
      <AppText variant="label">{title}</AppText>
      <ChipGroup
        accessibilityLabel={title}
        layout="wrap"
        options={options}
        selectedValue={selectedValue}
        onSelect={state.setValue}
      />
    </>
  );
}
