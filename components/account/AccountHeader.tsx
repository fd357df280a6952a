import LogIn from 'lucide-react-native/icons/log-in';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { createStyleHook, LIGHT_THEME, ThemeContext } from '@/components/ui/theme';
import { MAX_CHROME_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import type { Account } from '@/domain/account/accountSchema';

const AVATAR_SIZE = 60;

type Props = { account: Account | null; onSignIn: () => void };

export function AccountHeader({ account, onSignIn }: Props): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();

  return (
    <SummaryCard>
      <View style={styles.identity}>
        <View aria-hidden style={[styles.avatar, account && styles.signedInAvatar]}>
          {account ? (
            <AppText
              variant="title"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {account.email.charAt(0).toUpperCase()}
            </AppText>
          ) : (
            <Icon icon={UserRound} color="onPrimary" size={28} />
          )}
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" color="onPrimary">
            {t(account ? 'signedIn.title' : 'guest.title')}
          </AppText>
          <AppText variant="caption" color="onPrimaryMuted">
            {account?.email ?? t('guest.subtitle')}
          </AppText>
        </View>
      </View>
      {!account && (
        <>
          <AppText color="onPrimaryMuted">{t('guest.message')}</AppText>
          {/* The gradient is the same in both themes, so the button is too. */}
          <ThemeContext value={LIGHT_THEME}>
            <Button
              variant="secondary"
              size="compact"
              icon={LogIn}
              label={t('guest.action')}
              onPress={onSignIn}
            />
          </ThemeContext>
        </>
      )}
    </SummaryCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onPrimaryOverlay,
    borderRadius: RADII.pill,
  },
  signedInAvatar: { borderColor: colors.accent, borderWidth: 3 },
  texts: { flex: 1 },
}));
