import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineState } from '@/components/ui/OfflineState';
import { getFailureReason } from '@/domain/backend/BackendError';

type Props = { error: Error | null; onRetry: () => void };

export function LoadFailure({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation('corrections');
  if (getFailureReason(error) !== 'offline') return <ErrorState onRetry={onRetry} />;
  return <OfflineState icon={ClipboardCheck} message={t('notDownloaded')} onRetry={onRetry} />;
}
