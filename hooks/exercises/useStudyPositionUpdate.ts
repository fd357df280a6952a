import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { type ExerciseSet, selectSetLessons } from '@/store/exercises/sessions';
import { saveStudyPosition } from '@/store/subjects/studyPosition';

/** Points Home's continue tile at a chapter's or lesson's `set` whenever the screen gains focus. */
export function useStudyPositionUpdate(set: ExerciseSet): void {
  const dispatch = useAppDispatch();
  const chapterId = useAppSelector((state) => selectSetLessons(state, set)[0]?.chapter.id);
  const lessonId = set.scope === 'lesson' ? set.scopeId : null;

  useFocusEffect(
    useCallback(() => {
      if (chapterId) dispatch(saveStudyPosition({ activity: 'exercises', chapterId, lessonId }));
    }, [dispatch, chapterId, lessonId]),
  );
}
