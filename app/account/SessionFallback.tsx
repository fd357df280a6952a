import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { ErrorState } from '@/components/ui/ErrorState';
import { Spinner } from '@/components/ui/Spinner';
import { SPACING } from '@/constants/theme';

import { FallbackScreen } from '../FallbackScreen';

type Props = { hasFailed: boolean; onRetry: () => void };

/** Shown while no owner's data is open: during a switch, or after it failed. */
export function SessionFallback({ hasFailed, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['common', 'account']);

  return (
    <FallbackScreen>
      {hasFailed ? (
        <ErrorState
          title={t('loadFailure.title')}
          message={t('loadFailure.message')}
          onRetry={onRetry}
        />
      ) : (
        <View style={styles.progress}>
          <AppLogo size={80} />
          <AppText color="textSecondary">{t('account:switching')}</AppText>
          <Spinner />
        </View>
      )}
    </FallbackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
