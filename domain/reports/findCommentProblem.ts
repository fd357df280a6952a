import { MAX_COMMENT_LENGTH, type ReportDetails } from '../records/mistakeReportSchema';

/** The reason `other` says nothing by itself, so it requires a comment. */
export function findCommentProblem({
  reason,
  comment,
}: ReportDetails): 'missing' | 'tooLong' | undefined {
  const { length } = comment.trim();
  if (length > MAX_COMMENT_LENGTH) return 'tooLong';
  return reason === 'other' && length === 0 ? 'missing' : undefined;
}
