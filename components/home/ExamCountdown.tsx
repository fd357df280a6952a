import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge, IsInsideHeaderContext } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import { Touchable } from '@/components/ui/Touchable';
import { type ExamPaper, findNextPaper } from '@/domain/progress/examCalendar';
import { formatDate } from '@/locales/formatDate';

/** The days left until the next paper. Pressing it lists every paper's date. */
export function ExamCountdown({ papers }: { papers: ExamPaper[] }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const nextPaper = findNextPaper(papers);

  function formatTimeLeft({ daysLeft }: ExamPaper): string {
    if (daysLeft < 0) return t('exam.paperFinished');
    return daysLeft === 0 ? t('exam.today') : t('common:dayCount', { count: daysLeft });
  }

  return (
    <>
      <Touchable
        aria-label={
          nextPaper &&
          t('exam.countdownLabel', {
            subject: t(`common:subjects.${nextPaper.subjectId}`),
            timeLeft: formatTimeLeft(nextPaper),
          })
        }
        onPress={() => setIsCalendarVisible(true)}
        style={styles.button}
      >
        <IsInsideHeaderContext value>
          <Badge
            icon={CalendarDays}
            label={nextPaper ? formatTimeLeft(nextPaper) : t('exam.finished')}
          />
        </IsInsideHeaderContext>
      </Touchable>
      <Sheet
        isVisible={isCalendarVisible}
        title={t('exam.calendarTitle')}
        onClose={() => setIsCalendarVisible(false)}
      >
        {papers.map((paper) => (
          <ListRow
            key={paper.subjectId}
            title={t(`common:subjects.${paper.subjectId}`)}
            subtitle={formatDate(paper.dayStartMs, 'weekdayDayMonth')}
            leading={<SubjectIcon subjectId={paper.subjectId} />}
            trailing={
              <Badge
                tone={paper.daysLeft < 0 ? 'neutral' : 'primary'}
                label={formatTimeLeft(paper)}
              />
            }
          />
        ))}
        <AppText color="textSecondary">{t('exam.results')}</AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
