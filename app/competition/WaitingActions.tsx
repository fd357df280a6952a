import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { QueuedRequest } from '@/domain/records/queuedRequestSchema';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useAppDispatch } from '@/hooks/useStore';
import { syncNow } from '@/store/sync/syncThunks';

/** The footer while the answers are queued. Without `failureReason`, the first call is running. */
export function WaitingActions({
  failureReason,
}: Pick<QueuedRequest, 'failureReason'>): ReactElement {
  const { t } = useTranslation('competition');
  const dispatch = useAppDispatch();
  const signIn = useSignIn();

  return (
    <>
      <AppText role="status" variant="caption" color="textSecondary" align="center">
        {t(`sending.${failureReason ?? 'running'}`)}
      </AppText>
      {failureReason === 'unauthenticated' ? (
        <Button label={t('signIn')} onPress={() => signIn()} />
      ) : (
        <Button
          variant="secondary"
          label={t('sending.retry')}
          isLoading={failureReason === undefined}
          onPress={() => void dispatch(syncNow())}
        />
      )}
    </>
  );
}
