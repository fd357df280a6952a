import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { dismissLateSubmission, selectLateWeekId } from '@/store/competition/drafts';

export function LateSubmissionNotice(): ReactElement | null {
  const { t } = useTranslation('competition');
  const dispatch = useAppDispatch();
  const weekId = useAppSelector(selectLateWeekId);
  if (weekId === undefined) return null;

  return (
    <Notice tone="warning" icon={CalendarX} title={t('late.title')} message={t('late.message')}>
      <Button
        variant="text"
        size="compact"
        label={t('late.dismiss')}
        onPress={() => dispatch(dismissLateSubmission(weekId))}
      />
    </Notice>
  );
}
