import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/constants/theme';
import type { AnswerSaveState } from '@/domain/simulations/answers';

const SAVE_STATE_ICONS = { empty: Check, device: Check, server: CloudCheck, failed: CircleAlert };

type Props = {
  title: string;
  saveState: AnswerSaveState;
  countdown: ReactNode;
  onOpenNavigator: () => void;
};

export function RunnerHeader({
  title,
  saveState,
  countdown,
  onOpenNavigator,
}: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const saveColor = saveState === 'failed' ? 'accent' : 'onPrimaryMuted';

  return (
    <View style={styles.row}>
      <IconButton
        icon={LayoutGrid}
        variant="onGradient"
        accessibilityLabel={t('runner.navigator')}
        onPress={onOpenNavigator}
      />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="subheading"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
        <View style={styles.saveState}>
          <Icon icon={SAVE_STATE_ICONS[saveState]} color={saveColor} size={14} />
          <AppText
            variant="caption"
            color={saveColor}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.texts}
          >
            {t(`runner.saveStates.${saveState}`)}
          </AppText>
        </View>
      </View>
      {countdown}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  saveState: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
