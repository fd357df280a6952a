import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';

type Props = {
  /** Says why a press was refused, because the field at fault can be scrolled out of view. */
  hint: string | undefined;
  children: ReactNode;
};

export function QuestionActions({ hint, children }: Props): ReactElement {
  return (
    <>
      {hint !== undefined && (
        <AppText role="alert" variant="caption" color="warningText" align="center">
          {hint}
        </AppText>
      )}
      <ButtonRow>{children}</ButtonRow>
    </>
  );
}
