import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { InfoSection } from '@/components/account/InfoSection';
import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { APP_CONFIG } from '@/config/appConfig';
import { SPACING } from '@/constants/theme';

const SECTIONS = [
  { id: 'unofficial', icon: Info },
  { id: 'content', icon: BookOpenCheck },
  { id: 'credits', icon: Heart },
] as const;

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'geography']);
  return (
    <Screen header={<ScreenHeader title={t('about.title')} onBack={navigation.goBack} />}>
      <View style={styles.identity}>
        <AppLogo size={80} />
        <AppText variant="heading">{t('common:appName')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('about.version', { version: APP_CONFIG.version })}
        </AppText>
      </View>
      {SECTIONS.map(({ id, icon }) => (
        <InfoSection
          key={id}
          icon={icon}
          title={t(`about.${id}.title`)}
          body={t(`about.${id}.body`)}
        />
      ))}
      <InfoSection
        icon={Globe}
        title={t('geography:credits.title')}
        body={t('geography:credits.body')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
