import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/account/useGoBack';

export function UnknownWork(): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen>
      <NotFoundState onBack={goBack} />
    </Screen>
  );
}
