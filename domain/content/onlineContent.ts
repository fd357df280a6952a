import type { SubjectId } from '../subjects/subjectIds';
import type { SubjectContent, SubjectOutline } from './contentTypes';

/** The document `{ version }`, which is cheap to read. */
export function getVersionPath(subjectId: SubjectId): string {
  return `onlineContent/${subjectId}`;
}

/** The document `{ version, json }`, where `json` is the serialized `SubjectContent`. */
export function getPayloadPath(subjectId: SubjectId): string {
  return `${getVersionPath(subjectId)}/payloads/latest`;
}

/** Returns false for a copy that was downloaded before an app update added material. */
export function coversOutline(content: SubjectContent, { chapters }: SubjectOutline): boolean {
  return chapters
    .flatMap(({ lessons }) => lessons)
    .every(
      ({ id, exerciseIds, cardIds }) =>
        id in content.lessonsById &&
        exerciseIds.every((exerciseId) => exerciseId in content.exercisesById) &&
        cardIds.every((cardId) => cardId in content.cardsById),
    );
}
