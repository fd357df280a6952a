import type { ChosenSubject } from '../records/chosenSubjectSchema';
import type { SubjectId } from '../subjects/subjectIds';
import { getActiveVariants } from '../subjects/syllabusVariants';
import { SIMULATION_TRACKS, type SimulationTrack } from './paper';

export const TRACK_SUBJECT_IDS: Record<SimulationTrack, SubjectId> = {
  ro: 'romanian',
  m1: 'mathematics',
  m2: 'mathematics',
};

/** A student who chose Mathematics without a track gets both of its tracks. */
export function listStudentTracks(
  subjects: readonly Pick<ChosenSubject, 'id' | 'syllabusVariants'>[],
): SimulationTrack[] {
  return SIMULATION_TRACKS.filter((track) => {
    const subject = subjects.find(({ id }) => id === TRACK_SUBJECT_IDS[track]);
    if (!subject) return false;
    return (
      track === 'ro' || getActiveVariants(subject.id, subject.syllabusVariants).includes(track)
    );
  });
}
