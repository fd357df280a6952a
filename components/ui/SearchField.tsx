import type { ComponentProps, ReactElement } from 'react';

import { TextField } from './TextField';

/** A compact `TextField` that shows `label` as its placeholder. */
export function SearchField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      isLabelHidden
      dense
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
