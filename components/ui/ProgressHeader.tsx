import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';

type Props = {
  /** The 1-based number of the current item. */
  itemNumber: number;
  itemCount: number;
  onClose: () => void;
  trailing?: ReactNode;
};

/** The header of a screen that shows one item of a sequence at a time. */
export function ProgressHeader({ itemNumber, itemCount, onClose, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton icon={X} accessibilityLabel={t('close')} onPress={onClose} />
      <View style={styles.bar}>
        <ProgressBar
          progress={itemNumber / Math.max(1, itemCount)}
          accessibilityLabel={t('progress')}
          height={10}
        />
      </View>
      <AppText
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {`${itemNumber} / ${itemCount}`}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
