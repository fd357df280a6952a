import { useEffect } from 'react';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppDispatch } from '@/hooks/useStore';
import { saveDailyPlan, selectDailyPlan } from '@/store/progress/dailyPlan';

/** Stores each new plan as soon as it is shown, which fixes its list for the day. */
export function useDailyPlanSave(todayStartMs: number): void {
  const dispatch = useAppDispatch();
  const plan = useFocusedSelector((state) => selectDailyPlan(state, todayStartMs));

  useEffect(() => {
    dispatch(saveDailyPlan(todayStartMs));
  }, [dispatch, plan, todayStartMs]);
}
