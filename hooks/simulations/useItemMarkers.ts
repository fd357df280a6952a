import { shallowEqual } from 'react-redux';

import type { ItemLocation, ItemMarker } from '@/domain/simulations/itemLocations';
import type { Question } from '@/domain/simulations/paperSchemas';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/records/recordSelectors';
import { selectAnsweredItemIds } from '@/store/simulations/answers';

/** Re-renders its component when an item becomes answered or blank, not on other keystrokes. */
export function useItemMarkers(
  attemptId: string,
  locations: ItemLocation<Question>[],
): ItemMarker[] {
  const session = useAppSelector((state) => selectRecord(state, 'simulationSessions', attemptId));
  const answeredItemIds = useAppSelector(
    (state) => selectAnsweredItemIds(state, attemptId),
    shallowEqual,
  );
  return locations.map(({ item: { id, label }, sectionIndex }) => ({
    id,
    label,
    sectionIndex,
    isAnswered: answeredItemIds.includes(id),
    isBookmarked: session?.bookmarkedItemIds.includes(id) ?? false,
  }));
}
