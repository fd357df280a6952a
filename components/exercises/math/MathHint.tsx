import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import {
  type MathAnswerKind,
  type MathInputReason,
  MAX_MATH_INPUT_LENGTH,
} from '@/domain/math/mathTypes';

type Props = Pick<ComponentProps<typeof AppText>, 'color'> & {
  kind: MathAnswerKind;
  reason?: MathInputReason;
};

/** The hint for `reason`. Without a reason, says what an answer of `kind` looks like. */
export function MathHint({ kind, reason, color = 'textSecondary' }: Props): ReactElement {
  const { t } = useTranslation('mathInput');
  return (
    <AppText variant="caption" color={color}>
      {reason === undefined || reason === 'wrongShape'
        ? t(`instructions.${kind}`)
        : t(`hints.${reason}`, { maxLength: MAX_MATH_INPUT_LENGTH })}
    </AppText>
  );
}
