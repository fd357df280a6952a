import type { ReactElement } from 'react';

import { listItemLocations } from '@/domain/simulations/itemLocations';
import { useAttempt } from '@/hooks/simulations/useAttempt';

import type { StackScreenProps } from '../navigation/routeTypes';
import { AttemptStatus } from './AttemptStatus';
import { ItemReview } from './ItemReview';

export function SimulationItemScreen({
  navigation,
  route,
}: StackScreenProps<'SimulationItem'>): ReactElement {
  const { attemptId, itemId } = route.params;
  const view = useAttempt(attemptId);
  const location =
    view.status === 'graded' &&
    listItemLocations(view.solutions).find(({ item }) => item.id === itemId);

  if (!location) return <AttemptStatus attemptId={attemptId} view={view} />;
  return (
    <ItemReview
      key={itemId}
      {...view}
      location={location}
      onOpenItem={(id) => navigation.setParams({ itemId: id })}
    />
  );
}
