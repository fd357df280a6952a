import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';

import type { LessonOutline } from '@/domain/content/contentTypes';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { LessonLocation } from '@/services/content/contentIndex';
import { selectRecord } from '@/store/records/recordSelectors';
import { saveRecord } from '@/store/records/recordThunks';
import { saveStudyPosition } from '@/store/subjects/studyPosition';

import { useSyllabusChapters } from './useSyllabusChapters';

type LessonState = {
  isCovered: boolean;
  toggleCovered: () => void;
  /** The following lesson of the student's syllabus, which can be in the next chapter. */
  nextLesson: LessonOutline | undefined;
};

/** Returns the state of an open lesson, and saves the lesson as the study position. */
export function useLesson({ subject, chapter, lesson }: LessonLocation): LessonState {
  const dispatch = useAppDispatch();
  const isCovered = useAppSelector(
    (state) => selectRecord(state, 'lessonProgress', lesson.id)?.isCovered ?? false,
  );
  const syllabusLessons = useSyllabusChapters(subject.id).flatMap(({ lessons }) => lessons);
  const lessonIndex = syllabusLessons.findIndex(({ id }) => id === lesson.id);
  const nextLesson = lessonIndex === -1 ? undefined : syllabusLessons[lessonIndex + 1];

  useEffect(() => {
    dispatch(saveStudyPosition({ activity: 'lesson', chapterId: chapter.id, lessonId: lesson.id }));
  }, [dispatch, chapter.id, lesson.id]);

  function toggleCovered(): void {
    dispatch(saveRecord('lessonProgress', { id: lesson.id, isCovered: !isCovered }));
    void selectionAsync();
  }

  return { isCovered, toggleCovered, nextLesson };
}
