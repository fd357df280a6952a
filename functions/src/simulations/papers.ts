import type { AttemptSnapshot } from '@/domain/simulations/attemptSchemas';
import { createAttemptResponse } from '@/domain/simulations/createAttemptResponse';
import type { Paper } from '@/domain/simulations/paper';
import type { AttemptResponse } from '@/domain/simulations/simulationContracts';
import { PAPERS } from '@/generated/server/papers';

import { RefusalError } from '../platform/errors';

export function getPaper(paperId: string): Paper {
  const paper = PAPERS.find(({ id }) => id === paperId);
  if (!paper) throw new RefusalError('paperNotFound');
  return paper;
}

export function attachPaper(snapshot: AttemptSnapshot, nowMs: number): AttemptResponse {
  return createAttemptResponse(snapshot, getPaper(snapshot.attempt.paperId), nowMs);
}
