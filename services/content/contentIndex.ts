import type { ChapterOutline, LessonOutline, SubjectOutline } from '@/domain/content/contentTypes';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { SUBJECT_OUTLINES } from '@/generated/content';

export type ChapterLocation = { subject: SubjectOutline; chapter: ChapterOutline };

export type LessonLocation = ChapterLocation & { lesson: LessonOutline };

function listChapters(): ChapterLocation[] {
  return SUBJECT_OUTLINES.flatMap((subject) =>
    subject.chapters.map((chapter) => ({ subject, chapter })),
  );
}

function listLessons(): LessonLocation[] {
  return listChapters().flatMap((location) =>
    location.chapter.lessons.map((lesson) => ({ ...location, lesson })),
  );
}

/** Returns a lookup by id whose Map is built at the first call, so that start-up builds none. */
function createLookup<Location>(
  listLocations: () => Location[],
  getIds: (location: Location) => string[],
): (id: string) => Location | undefined {
  let locationsById: Map<string, Location> | undefined;
  return (id) => {
    locationsById ??= new Map(
      listLocations().flatMap((location) =>
        getIds(location).map((key) => [key, location] as const),
      ),
    );
    return locationsById.get(id);
  };
}

export function getSubjectOutline(subjectId: SubjectId): SubjectOutline {
  const outline = SUBJECT_OUTLINES.find((subject) => subject.id === subjectId);
  if (outline === undefined) throw new RangeError(`subjectId ${subjectId} is not in the manifest`);
  return outline;
}

export const findChapter = createLookup(listChapters, ({ chapter }) => [chapter.id]);

export const findLesson = createLookup(listLessons, ({ lesson }) => [lesson.id]);

export const findLessonOfExercise = createLookup(listLessons, ({ lesson }) => lesson.exerciseIds);

export const findLessonOfCard = createLookup(listLessons, ({ lesson }) => lesson.cardIds);
