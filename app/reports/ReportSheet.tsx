import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportFields } from '@/components/reports/ReportFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import type { ReportDetails, ReportTarget } from '@/domain/records/mistakeReportSchema';
import { findCommentProblem } from '@/domain/reports/findCommentProblem';
import { useReportSubmission } from '@/hooks/reports/useReportSubmission';

const EMPTY_DETAILS: ReportDetails = { reason: 'incorrect', comment: '' };

type Props = { target: ReportTarget; isVisible: boolean; onClose: () => void };

/** Keeps the typed comment while it is closed, until the report is saved. */
export function ReportSheet({ target, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const { isGuest, submitReport } = useReportSubmission(target);
  const [details, setDetails] = useState(EMPTY_DETAILS);
  const [status, setStatus] = useState<'editing' | 'invalid' | 'submitting' | 'failed'>('editing');

  async function submitDetails(): Promise<void> {
    if (findCommentProblem(details)) {
      setStatus('invalid');
      return;
    }
    setStatus('submitting');
    const outcome = await submitReport(details);
    setStatus(outcome === 'failed' ? 'failed' : 'editing');
    if (outcome === 'failed' || outcome === 'cancelled') return;

    onClose();
    // The share sheet does not confirm delivery, so a guest's comment is kept for another try.
    if (outcome === 'saved') setDetails(EMPTY_DETAILS);
    if (outcome !== 'shared') showToast({ tone: 'success', message: t(`outcomes.${outcome}`) });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('title')}
      onClose={onClose}
      footer={
        <Button
          label={t('submit')}
          isLoading={status === 'submitting'}
          onPress={() => void submitDetails()}
        />
      }
    >
      <ReportFields
        details={details}
        isProblemVisible={status === 'invalid'}
        onChange={setDetails}
      />
      <AppText color="textSecondary">{t(isGuest ? 'guestNote' : 'accountNote')}</AppText>
      {status === 'failed' && (
        <Notice
          tone="error"
          icon={CircleAlert}
          title={t('failure.title')}
          message={t('failure.message')}
        />
      )}
    </Sheet>
  );
}
