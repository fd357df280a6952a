import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { OfflineState } from '@/components/ui/OfflineState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { StateView } from '@/components/ui/StateView';
import { useSignIn } from '@/hooks/account/useSignIn';
import type { AttemptView } from '@/hooks/simulations/useAttempt';
import { useSubmission } from '@/hooks/simulations/useSubmission';

function SignInState(): ReactElement {
  const { t } = useTranslation('simulations');
  const signIn = useSignIn();
  return (
    <StateView
      icon={LogIn}
      title={t('states.signInTitle')}
      message={t('states.signInMessage')}
      action={{ label: t('signIn'), onPress: signIn }}
    />
  );
}

function SubmissionState({ attemptId }: { attemptId: string }): ReactElement {
  const { t } = useTranslation(['simulations', 'common']);
  const { failureReason, isRetrying, retrySubmission } = useSubmission(attemptId);

  if (failureReason === 'unauthenticated') return <SignInState />;
  if (!failureReason) {
    return (
      <StateView
        icon={ClipboardCheck}
        title={t('states.gradingTitle')}
        message={t('states.gradingMessage')}
      >
        <Spinner />
      </StateView>
    );
  }

  const isOffline = failureReason === 'offline';
  return (
    <StateView
      icon={ClipboardCheck}
      badgeIcon={isOffline ? WifiOff : TriangleAlert}
      title={t(isOffline ? 'states.gradingTitle' : 'states.failedTitle')}
      message={t(isOffline ? 'states.queuedMessage' : 'states.failedMessage')}
      action={{
        label: t('common:retry'),
        icon: RefreshCw,
        isLoading: isRetrying,
        onPress: retrySubmission,
      }}
    />
  );
}

type Props = { attemptId: string; view: AttemptView };

/** The screen of an attempt whose paper or result cannot be shown. */
export function AttemptStatus({ attemptId, view }: Props): ReactElement {
  const { t } = useTranslation(['simulations', 'common']);
  const navigation = useNavigation();

  function renderState(): ReactElement {
    if (view.status === 'loading') return <Skeleton layout="question" />;
    if (view.status === 'submitted') return <SubmissionState attemptId={attemptId} />;
    if (view.status === 'expired') {
      return (
        <StateView
          icon={TimerOff}
          title={t('states.expiredTitle')}
          message={t('states.expiredMessage')}
          action={{
            label: t('archive.papers'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Simulations' }, { pop: true }),
          }}
        />
      );
    }
    if (view.status !== 'unavailable' || view.reason === 'refused')
      return <NotFoundState onBack={navigation.goBack} />;
    if (view.reason === 'unauthenticated') return <SignInState />;
    if (view.reason === 'failed') return <ErrorState onRetry={view.retryLoad} />;
    return (
      <OfflineState icon={Timer} message={t('states.offlineMessage')} onRetry={view.retryLoad} />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      {renderState()}
    </Screen>
  );
}
