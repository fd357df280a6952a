import type { ReactElement } from 'react';

import { useAttempt } from '@/hooks/simulations/useAttempt';

import type { StackScreenProps } from '../navigation/routeTypes';
import { AttemptStatus } from './AttemptStatus';
import { SimulationResult } from './SimulationResult';
import { SimulationRunner } from './SimulationRunner';

export function SimulationScreen({ route }: StackScreenProps<'Simulation'>): ReactElement {
  const { attemptId } = route.params;
  const view = useAttempt(attemptId);

  if (view.status === 'in_progress') return <SimulationRunner {...view} />;
  if (view.status === 'graded') return <SimulationResult {...view} />;
  return <AttemptStatus attemptId={attemptId} view={view} />;
}
