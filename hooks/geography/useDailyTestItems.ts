import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createDailyTest } from '@/domain/geography/createDailyTest';
import { getQuestionBankQuery } from '@/hooks/exercises/getQuestionBankQuery';
import { type ExerciseItemsState, useExerciseItems } from '@/hooks/exercises/useExerciseItems';
import { useSubjectContent } from '@/hooks/subjects/useSubjectContent';
import { GEOGRAPHY_BANK } from '@/services/content/questionBanks';

/** Loads the test of `date`. A started test keeps `savedIds`, even if an update changes the pool. */
export function useDailyTestItems(
  date: string,
  savedIds: string[] | undefined,
): ExerciseItemsState {
  const contentQuery = useSubjectContent('geography');
  const questionsQuery = useQuery(getQuestionBankQuery(GEOGRAPHY_BANK));
  const content = contentQuery.data;
  const questions = questionsQuery.data;
  const dailyTest = useMemo(
    () =>
      content &&
      questions &&
      createDailyTest(date, [...Object.values(content.exercisesById), ...questions]),
    [date, content, questions],
  );
  const itemsState = useExerciseItems(savedIds ?? dailyTest?.questionIds ?? []);

  const failedQuery = [contentQuery, questionsQuery].find(({ isError }) => isError);
  if (failedQuery) return { status: 'failed', retry: () => void failedQuery.refetch() };
  return dailyTest ? itemsState : { status: 'loading' };
}
