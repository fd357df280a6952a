import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppSelector } from '@/hooks/useStore';
import { selectMinutesPerDay } from '@/store/profile/profile';
import { selectBacklog } from '@/store/progress/remainingWork';

/** States the cards and missed exercises that do not fit in today's plan. */
export function BacklogNotice({ todayStartMs }: { todayStartMs: number }): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const backlog = useFocusedSelector((state) => selectBacklog(state, todayStartMs));
  const minutesPerDay = useAppSelector(selectMinutesPerDay);
  const cardCount = backlog.dueCardCount + backlog.examCardCount;
  const amounts = [
    cardCount > 0 && t('common:cardCount', { count: cardCount }),
    backlog.missedExerciseCount > 0 && t('today.missed', { count: backlog.missedExerciseCount }),
  ].filter(Boolean);
  if (amounts.length === 0) return null;

  return (
    <Notice
      tone="info"
      icon={CalendarClock}
      title={t('backlog.title')}
      message={t('backlog.message', {
        duration: t('common:minuteCount', { count: minutesPerDay }),
        amounts: amounts.join(t('backlog.separator')),
      })}
    />
  );
}
