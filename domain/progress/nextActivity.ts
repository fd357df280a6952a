import type { LessonOutline } from '../content/contentTypes';
import type { StudyPosition } from '../records/studyPositionSchema';
import { calculateCoverage, type StudiedIds } from './coverage';

type LessonIds = Pick<LessonOutline, 'id' | 'exerciseIds'>;
type Chapter = { id: string; lessons: readonly LessonIds[] };

/** A lesson, a lesson's exercises, or, with a null `lessonId`, a chapter's exercises. */
export type Activity = Pick<StudyPosition, 'activity' | 'chapterId' | 'lessonId'>;

function hasUnattemptedExercise(lessons: readonly LessonIds[], studiedIds: StudiedIds): boolean {
  const { attemptedExerciseCount, exerciseCount } = calculateCoverage(lessons, studiedIds);
  return attemptedExerciseCount < exerciseCount;
}

/** Lists every activity in study order: each lesson followed by its exercises. */
function listActivities(
  chapters: readonly Chapter[],
  studiedIds: StudiedIds,
): (Activity & { isFinished: boolean })[] {
  return chapters.flatMap(({ id: chapterId, lessons }) =>
    lessons.flatMap((lesson) => [
      {
        activity: 'lesson',
        chapterId,
        lessonId: lesson.id,
        isFinished: studiedIds.coveredLessonIds.has(lesson.id),
      },
      {
        activity: 'exercises',
        chapterId,
        lessonId: lesson.id,
        isFinished: !hasUnattemptedExercise([lesson], studiedIds),
      },
    ]),
  );
}

/**
 * Returns `position` while it is unfinished, and otherwise the first unfinished activity after it,
 * wrapping around. Returns undefined when everything is finished.
 */
export function findNextActivity(
  chapters: readonly Chapter[],
  studiedIds: StudiedIds,
  position: Activity | undefined,
): Activity | undefined {
  const chapter = chapters.find(({ id }) => id === position?.chapterId);
  const isChapterPosition = position?.lessonId === null;
  if (chapter && isChapterPosition && hasUnattemptedExercise(chapter.lessons, studiedIds)) {
    return position;
  }

  const activities = listActivities(chapters, studiedIds);
  const positionIndex = activities.findIndex(({ activity, chapterId, lessonId }) =>
    isChapterPosition
      ? chapterId === position.chapterId
      : activity === position?.activity && lessonId === position.lessonId,
  );
  const laterActivities = activities.slice(Math.max(0, positionIndex));
  return [...laterActivities, ...activities].find(({ isFinished }) => !isFinished);
}
