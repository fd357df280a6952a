import { useEffect } from 'react';

import type { LessonOutline } from '@/domain/content/contentTypes';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { LessonLocation } from '@/services/content/contentIndex';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { saveStudyPosition } from '@/store/subjects/studyPosition';

type LessonState = {
  isCovered: boolean;
  toggleCovered: () => void;
  /** The following lesson of `subject`, which can be in the next chapter. */
  nextLesson: LessonOutline | undefined;
};

/** Returns the state of an open lesson, and saves the lesson as the study position. */
export function useLesson({ subject, chapter, lesson }: LessonLocation): LessonState {
  const dispatch = useAppDispatch();
  const isCovered = useAppSelector(
    (state) => selectRecord(state, 'lessonProgress', lesson.id)?.isCovered ?? false,
  );
  const subjectLessons = subject.chapters.flatMap(({ lessons }) => lessons);
  const nextLesson = subjectLessons[subjectLessons.indexOf(lesson) + 1];

  useEffect(() => {
    dispatch(saveStudyPosition({ activity: 'lesson', chapterId: chapter.id, lessonId: lesson.id }));
  }, [dispatch, chapter.id, lesson.id]);

  function toggleCovered(): void {
    dispatch(saveRecord('lessonProgress', { id: lesson.id, isCovered: !isCovered }));
    playSelectionHaptic();
  }

  return { isCovered, toggleCovered, nextLesson };
}
