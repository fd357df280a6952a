import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import {
  MAX_COMMENT_LENGTH,
  REPORT_REASONS,
  type ReportDetails,
} from '@/domain/records/mistakeReportSchema';
import { findCommentProblem } from '@/domain/reports/findCommentProblem';

const COMMENT_LINE_COUNT = 3;

type Props = {
  details: ReportDetails;
  isProblemVisible: boolean;
  onChange: (details: ReportDetails) => void;
};

export function ReportFields({ details, isProblemVisible, onChange }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const problem = isProblemVisible ? findCommentProblem(details) : undefined;

  return (
    <>
      <ChipGroup
        layout="wrap"
        accessibilityLabel={t('reasonLabel')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        selectedValue={details.reason}
        onSelect={(reason) => onChange({ ...details, reason })}
      />
      <TextField
        multiline
        numberOfLines={COMMENT_LINE_COUNT}
        label={t('comment.label')}
        helperText={t('comment.hint')}
        errorText={problem && t(`comment.${problem}`, { maxLength: MAX_COMMENT_LENGTH })}
        value={details.comment}
        onChangeText={(comment) => onChange({ ...details, comment })}
      />
    </>
  );
}
