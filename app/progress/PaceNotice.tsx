import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useAppSelector } from '@/hooks/useStore';
import { selectMinutesPerDay } from '@/store/profile/profile';
import { selectPace } from '@/store/progress/dailyPlan';

/** States whether the chosen minutes a day cover the syllabus before the exam. */
export function PaceNotice({ todayStartMs }: { todayStartMs: number }): ReactElement | null {
  const { t } = useTranslation(['progress', 'common']);
  const pace = useFocusedSelector((state) => selectPace(state, todayStartMs));
  const minutesPerDay = useAppSelector(selectMinutesPerDay);
  if (!pace) return null;

  const isSufficient = pace.status === 'covered' || pace.status === 'sufficient';
  return (
    <Notice
      tone={isSufficient ? 'success' : 'warning'}
      icon={isSufficient ? CircleCheck : Hourglass}
      title={t(`pace.${pace.status}.title`)}
      message={t(`pace.${pace.status}.message`, {
        chosenDuration: t('common:minuteCount', { count: minutesPerDay }),
        requiredDuration: t('common:minuteCount', { count: pace.requiredMinutesPerDay }),
      })}
    />
  );
}
