import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getFailureReason } from '@/domain/backend/BackendError';
import { useSignIn } from '@/hooks/account/useSignIn';

/** Says that the ranking is the stored one, because the last fetch failed with `error`. */
export function StaleRankingNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation('competition');
  const signIn = useSignIn();
  return (
    <Notice tone="neutral" icon={CloudOff} title={t('ranking.stale')}>
      {getFailureReason(error) === 'unauthenticated' && (
        <Button variant="secondary" size="compact" label={t('signIn')} onPress={() => signIn()} />
      )}
    </Notice>
  );
}
