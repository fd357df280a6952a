import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/components/ui/theme';
import { type Gradient, GRADIENTS, MIN_TOUCH_TARGET } from '@/constants/theme';
import type { SyncStatus } from '@/domain/sync/syncStatus';

type DisplayStatus = Exclude<SyncStatus, 'idle'> | 'pending';

type Props = {
  status: SyncStatus;
  /** Undefined until the changes are counted. */
  pendingCount: number | undefined;
  onRetry: () => void;
  onSignIn: () => void;
};

const TILES: Record<DisplayStatus, { icon: LucideIcon; gradient: Gradient }> = {
  syncing: { icon: CloudUpload, gradient: GRADIENTS.blue },
  pending: { icon: CloudUpload, gradient: GRADIENTS.blue },
  synced: { icon: CloudCheck, gradient: GRADIENTS.green },
  offline: { icon: CloudOff, gradient: GRADIENTS.amber },
  failed: { icon: CloudAlert, gradient: GRADIENTS.amber },
  refused: { icon: CloudAlert, gradient: GRADIENTS.rose },
  unauthenticated: { icon: CloudAlert, gradient: GRADIENTS.rose },
};

function getDisplayStatus(status: SyncStatus, pendingCount: number | undefined): DisplayStatus {
  if (status !== 'idle' && status !== 'synced') return status;
  if (status === 'idle' || pendingCount === undefined) return 'syncing';
  return pendingCount > 0 ? 'pending' : 'synced';
}

export function SyncStatusView({ status, pendingCount, onRetry, onSignIn }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const displayStatus = getDisplayStatus(status, pendingCount);

  function getSubtitle(): string | undefined {
    if (pendingCount === undefined) return undefined;
    if (pendingCount > 0) return t('pendingCount', { count: pendingCount });
    return displayStatus === 'synced' ? t('allSaved') : t('nothingPending');
  }

  return (
    <>
      <ListRow
        title={t(`statuses.${displayStatus}`)}
        subtitle={getSubtitle()}
        leading={<IconTile {...TILES[displayStatus]} />}
        trailing={
          displayStatus === 'syncing' ? (
            <ActivityIndicator aria-hidden color={colors.primaryText} style={styles.spinner} />
          ) : (
            <IconButton icon={RefreshCw} accessibilityLabel={t('syncNow')} onPress={onRetry} />
          )
        }
      />
      {(status === 'refused' || status === 'unauthenticated') && (
        <Button size="compact" icon={LogIn} label={t('signInAgain')} onPress={onSignIn} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
