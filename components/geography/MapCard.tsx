import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import { RADII } from '@/constants/theme';
import { getMapColors } from '@/constants/theme/mapColors';
import { type LayerId, MAP_LAYERS } from '@/domain/geography/mapLayers';
import type { Size } from '@/domain/geography/mapTypes';

import { MAP_TOOLBAR_HEIGHT } from './MapToolbar';
import { ZoomableMap, type ZoomableMapProps } from './ZoomableMap';

const MIN_WINDOW_HEIGHT_RATIO = 0.4;

type Props = Omit<ZoomableMapProps, 'viewSize' | 'accessibilityLabel' | 'caption'> & {
  layerId: LayerId;
  /** Defaults to the layer's title. */
  accessibilityLabel?: string;
};

/** A map that takes the free height of its screen. */
export function MapCard({ layerId, accessibilityLabel, ...mapProps }: Props): ReactElement {
  const { t } = useTranslation('geography');
  const { colors, isDark } = useTheme();
  const minHeight = useWindowDimensions().height * MIN_WINDOW_HEIGHT_RATIO;
  const [viewSize, setViewSize] = useState<Size>();

  function updateViewSize({ width, height }: Size): void {
    // The web reports an empty layout for a covered screen.
    if (width > 0 && height > 0) setViewSize({ width, height: height - MAP_TOOLBAR_HEIGHT });
  }

  return (
    <View
      style={[
        styles.card,
        { minHeight, borderColor: colors.border, backgroundColor: getMapColors(isDark).sea },
      ]}
    >
      <View
        testID="map"
        style={StyleSheet.absoluteFill}
        onLayout={(event) => updateViewSize(event.nativeEvent.layout)}
      >
        {viewSize && (
          <ZoomableMap
            {...mapProps}
            viewSize={viewSize}
            caption={t(MAP_LAYERS[layerId].isSchematic ? 'maps.schematic' : 'maps.zoomHint')}
            accessibilityLabel={
              accessibilityLabel ?? t('maps.label', { layer: t(`layers.${layerId}.title`) })
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
});
