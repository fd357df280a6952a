import { z } from 'zod';

import {
  type CompetitionPeriod,
  GET_COMPETITION_WEEK,
} from '@/domain/competition/competitionContracts';
import { useAccount } from '@/hooks/account/useAccount';
import { usePersistedQuery } from '@/hooks/sync/usePersistedQuery';
import { useServices } from '@/hooks/useServices';

export const WEEK_QUERY_KEY = ['competitionWeek'];

const STALE_TIME_MS = 30_000;

const fetchedWeekSchema = GET_COMPETITION_WEEK.outputSchema.extend({
  /** The end of the week on the device's clock, which may differ from the server's. */
  closesAt: z.number(),
});

export type FetchedWeek = z.infer<typeof fetchedWeekSchema>;
export type WeekQuery = ReturnType<typeof usePersistedQuery<FetchedWeek>>;

export function useCompetitionWeek(period: CompetitionPeriod): WeekQuery {
  const { functionsClient, clock } = useServices();
  return usePersistedQuery({
    queryKey: [...WEEK_QUERY_KEY, period],
    schema: fetchedWeekSchema,
    enabled: useAccount() !== null,
    staleTime: STALE_TIME_MS,
    queryFn: async () => {
      const week = await functionsClient.callFunction(GET_COMPETITION_WEEK, { period });
      return { ...week, closesAt: clock.getNowMs() + week.remainingMs };
    },
  });
}
