import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineState } from '@/components/ui/OfflineState';
import { getFailureReason } from '@/domain/backend/BackendError';

type Props = { error: unknown; onRetry: () => void };

/** "Available online" for a subject that is not downloaded yet, and otherwise the error state. */
export function ContentFailure({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation('subjects');
  if (getFailureReason(error) !== 'offline') return <ErrorState onRetry={onRetry} />;
  return <OfflineState icon={BookOpen} message={t('download.offline')} onRetry={onRetry} />;
}
