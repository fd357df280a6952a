import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentFailure } from '@/components/subjects/ContentFailure';
import { Notice } from '@/components/ui/Notice';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import { useSubjectContent } from '@/hooks/subjects/useSubjectContent';

/** Downloads an online subject when it is first shown, and reports the result. */
export function DownloadStatus({ subjectId }: { subjectId: SubjectId }): ReactElement {
  const { t } = useTranslation('subjects');
  const { isPending, error, refetch } = useSubjectContent(subjectId);

  if (isPending) return <Notice tone="info" icon={CloudDownload} title={t('download.pending')} />;
  if (error) return <ContentFailure error={error} onRetry={() => void refetch()} />;
  return <Notice tone="success" icon={CircleCheck} title={t('download.finished')} />;
}
