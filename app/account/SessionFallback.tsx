import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { Spinner } from '@/components/account/Spinner';
import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { SPACING } from '@/constants/theme';

type Props = { hasFailed: boolean; onRetry: () => void };

/** Shown while no owner's data is open: during a switch, or after it failed. */
export function SessionFallback({ hasFailed, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['common', 'account']);
  const colorScheme = useColorScheme();

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <ThemeProvider isDark={colorScheme === 'dark'}>
      <Screen>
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
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
