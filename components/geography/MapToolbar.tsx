import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { createStyleHook } from '@/components/ui/theme';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { MAX_ZOOM } from '@/domain/geography/viewport';

const BORDER_WIDTH = 1;
const ZOOM_FACTOR = 2;

export const MAP_TOOLBAR_HEIGHT = MIN_TOUCH_TARGET + BORDER_WIDTH;

type Props = { caption: string; zoom: number; onZoom: (factor: number) => void };

/** Lies below the map, where it covers no feature or label. */
export function MapToolbar({ caption, zoom, onZoom }: Props): ReactElement {
  const { t } = useTranslation('geography');
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </AppText>
      <IconButton
        variant="plain"
        icon={ZoomOut}
        accessibilityLabel={t('maps.zoomOut')}
        isDisabled={zoom <= 1}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <IconButton
        variant="plain"
        icon={ZoomIn}
        accessibilityLabel={t('maps.zoomIn')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toolbar: {
    height: MAP_TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: BORDER_WIDTH,
  },
  caption: { flex: 1 },
}));
