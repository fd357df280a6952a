import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/ui/ErrorState';

import { FallbackScreen } from './FallbackScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FallbackScreen>
      <ErrorState onRetry={resetErrorBoundary} />
    </FallbackScreen>
  );
}
