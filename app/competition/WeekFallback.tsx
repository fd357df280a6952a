import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineState } from '@/components/ui/OfflineState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { getFailureReason } from '@/domain/backend/BackendError';
import { useAccount } from '@/hooks/account/useAccount';
import { useSignIn } from '@/hooks/account/useSignIn';
import type { WeekQuery } from '@/hooks/competition/useCompetitionWeek';

import { CompetitionHeader } from './CompetitionHeader';

type Props = { query: WeekQuery; header?: ReactNode };

/** The screen while `query` has no data: locked, loading, offline or failed. */
export function WeekFallback({ query, header = <CompetitionHeader /> }: Props): ReactElement {
  const { t } = useTranslation('competition');
  const account = useAccount();
  const signIn = useSignIn();
  const failureReason = getFailureReason(query.error);

  function renderState(): ReactElement {
    if (!account || failureReason === 'unauthenticated') {
      return (
        <StateView
          icon={Trophy}
          badgeIcon={Lock}
          title={t('locked.title')}
          message={t('locked.message')}
          action={{ label: t('signIn'), onPress: () => signIn() }}
        />
      );
    }
    if (query.isLoading) return <Skeleton />;
    if (failureReason === 'offline') {
      return <OfflineState icon={Trophy} message={t('offline')} onRetry={query.refetch} />;
    }
    return <ErrorState onRetry={query.refetch} />;
  }

  return <Screen header={header}>{renderState()}</Screen>;
}
