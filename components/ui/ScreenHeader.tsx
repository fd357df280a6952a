import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IsInsideHeaderContext } from './Badge';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  subtitle?: string;
  /** Omitted on a tab, whose title is larger. */
  onBack?: () => void;
  trailing?: ReactNode;
  isOnGradient?: boolean;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
  isOnGradient = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          variant={isOnGradient ? 'onGradient' : 'surface'}
          accessibilityLabel={t('back')}
          onPress={onBack}
        />
      )}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={onBack ? 'subheading' : 'title'}
          color={isOnGradient ? 'onPrimary' : 'textPrimary'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color={isOnGradient ? 'onPrimaryMuted' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing && (
        <View style={styles.trailing}>
          <IsInsideHeaderContext value>{trailing}</IsInsideHeaderContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_TARGET },
  texts: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
