export type ParticipationStatus = 'notStarted' | 'inProgress' | 'waiting' | 'submitted' | 'closed';

type Participation = {
  hasEntry: boolean;
  isRequestWaiting: boolean;
  isWeekClosed: boolean;
  answeredCount: number;
};

export function getParticipationStatus(participation: Participation): ParticipationStatus {
  if (participation.hasEntry) return 'submitted';
  // Before `closed`, because the server may have accepted a request whose response was lost.
  if (participation.isRequestWaiting) return 'waiting';
  if (participation.isWeekClosed) return 'closed';
  return participation.answeredCount > 0 ? 'inProgress' : 'notStarted';
}
