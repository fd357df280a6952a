import { useTranslation } from 'react-i18next';

import { APP_CONFIG } from '@/config/appConfig';
import type { ReportDetails, ReportTarget } from '@/domain/records/mistakeReportSchema';
import { useAccount } from '@/hooks/account/useAccount';
import { useAppDispatch } from '@/hooks/useStore';
import type { ShareOutcome } from '@/services/reports/shareOutcome';
import { shareText } from '@/services/reports/shareText';
import { saveMistakeReport } from '@/store/reports/mistakeReports';

type SubmissionOutcome = ShareOutcome | 'saved' | 'failed';

type ReportSubmission = {
  isGuest: boolean;
  submitReport: (details: ReportDetails) => Promise<SubmissionOutcome>;
};

/** A signed-in student's report is a synced record. A guest's goes to the share sheet. */
export function useReportSubmission(target: ReportTarget): ReportSubmission {
  const { t } = useTranslation('reports');
  const dispatch = useAppDispatch();
  const isGuest = useAccount() === null;

  async function submitReport(details: ReportDetails): Promise<SubmissionOutcome> {
    const comment = details.comment.trim();
    if (!isGuest) {
      dispatch(saveMistakeReport({ ...target, reason: details.reason, comment }));
      return 'saved';
    }
    const lines = [
      t('shareHeading'),
      `${t(`contentTypes.${target.contentType}`)}: ${target.contentId}`,
      t(`reasons.${details.reason}`),
      comment,
      APP_CONFIG.reportsEmail && t('recipient', { email: APP_CONFIG.reportsEmail }),
    ];
    return shareText(lines.filter(Boolean).join('\n')).catch(() => 'failed');
  }

  return { isGuest, submitReport };
}
