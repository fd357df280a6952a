import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GRADIENTS } from '@/constants/theme';
import { useDailyPlanSave } from '@/hooks/progress/useDailyPlanSave';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import {
  selectPlannedExamCardIds,
  selectPlanTasks,
  selectRemainingMinutes,
} from '@/store/progress/remainingWork';

import { BacklogNotice } from './BacklogNotice';
import { DueCardsRow } from './DueCardsRow';
import { MissedExercisesRow } from './MissedExercisesRow';
import { PlanTaskRow } from './PlanTaskRow';

type Props = { todayStartMs: number; isAfterExam: boolean };

/** Today's plan. After the exam, only the cards and missed exercises remain. */
export function TodaySection({ todayStartMs, isAfterExam }: Props): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const tasks = useFocusedSelector((state) => selectPlanTasks(state, todayStartMs));
  const minutes = useFocusedSelector((state) => selectRemainingMinutes(state, todayStartMs));
  const examCardIds = useFocusedSelector((state) => selectPlannedExamCardIds(state, todayStartMs));
  useDailyPlanSave(todayStartMs);

  const isFinished = minutes === 0;
  const duration = t('common:minuteCount', { count: minutes });

  return (
    <>
      <SectionHeader
        title={t(isAfterExam ? 'today.afterExamTitle' : 'today.title')}
        caption={isFinished ? undefined : t('today.estimate', { duration })}
      />
      {isFinished && !isAfterExam && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('today.finishedTitle')}
          message={t('today.finishedMessage')}
        />
      )}
      <Card>
        <DueCardsRow todayStartMs={todayStartMs} />
        {examCardIds.length > 0 && (
          <ListRow
            title={t('today.examCards', { count: examCardIds.length })}
            subtitle={t('today.examCardsHint')}
            leading={<IconTile icon={CalendarCheck} gradient={GRADIENTS.violet} />}
            onPress={() => navigation.navigate('CardRevision')}
          />
        )}
        <MissedExercisesRow todayStartMs={todayStartMs} />
        {tasks.map((task) => (
          <PlanTaskRow key={task.kind} task={task} />
        ))}
      </Card>
      <BacklogNotice todayStartMs={todayStartMs} />
    </>
  );
}
