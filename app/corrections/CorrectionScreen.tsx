import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { LoadFailure } from '@/components/corrections/LoadFailure';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { StateView } from '@/components/ui/StateView';
import { useAccount } from '@/hooks/account/useAccount';
import { useGoBack } from '@/hooks/account/useGoBack';
import { useCorrection } from '@/hooks/corrections/useCorrection';

import { CorrectionEditor } from './CorrectionEditor';
import { CorrectionResult } from './CorrectionResult';
import { SignInState } from './SignInState';
import { SubmittedAnswer } from './SubmittedAnswer';

function StatusScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('corrections');
  const goBack = useGoBack();
  return <Screen header={<ScreenHeader title={t('title')} onBack={goBack} />}>{children}</Screen>;
}

function OwnCorrection({ uid, correctionId }: { uid: string; correctionId: string }): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const goBack = useGoBack();
  const { view, submitAnswer } = useCorrection(uid, correctionId);

  if (view.status === 'done') return <CorrectionResult uid={uid} correction={view.correction} />;
  if (view.status === 'editing') {
    const { draft, failure } = view;
    return <CorrectionEditor uid={uid} draft={draft} failure={failure} onSubmit={submitAnswer} />;
  }
  return (
    <StatusScreen>
      {view.status === 'loading' && <Skeleton layout="list" />}
      {view.status === 'notFound' && <NotFoundState onBack={goBack} />}
      {view.status === 'unavailable' && <LoadFailure error={view.error} onRetry={view.retryLoad} />}
      {view.status === 'grading' && (
        <StateView
          icon={ClipboardCheck}
          badgeIcon={Sparkles}
          title={t('grading.title')}
          message={t('grading.message')}
        >
          <Spinner />
        </StateView>
      )}
      {view.status === 'failed' && (
        <>
          <SubmittedAnswer uid={uid} correction={view.correction} />
          <StateView
            icon={ClipboardCheck}
            badgeIcon={CircleAlert}
            title={t('gradingFailure')}
            message={t(`failures.${view.failure ?? 'failed'}`)}
            action={{ label: t('common:retry'), icon: RefreshCw, onPress: submitAnswer }}
          />
        </>
      )}
    </StatusScreen>
  );
}

export function CorrectionScreen({ route }: StackScreenProps<'Correction'>): ReactElement {
  const { correctionId } = route.params;
  const account = useAccount();

  if (!account) {
    return (
      <StatusScreen>
        <SignInState />
      </StatusScreen>
    );
  }
  return <OwnCorrection key={correctionId} uid={account.uid} correctionId={correctionId} />;
}
