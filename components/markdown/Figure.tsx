import { type ReactElement, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgAst } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/components/ui/theme';
import { SPACING } from '@/constants/theme';
import { recolorFigure } from '@/constants/theme/figurePalette';

import { useMarkdownContext } from './markdownContext';
import { parseFigure } from './parseFigure';
import { scopeSvgIds } from './scopeSvgIds';

const MAX_FIGURE_WIDTH = 440;

function FigureImage({ svg, caption }: { svg: string; caption: string }): ReactElement {
  const { colors } = useTheme();
  const scopeId = useId();
  const { ast, aspectRatio } = useMemo(
    () => parseFigure(scopeSvgIds(recolorFigure(svg, colors), scopeId)),
    [svg, colors, scopeId],
  );

  return (
    <View accessible role="img" aria-label={caption} style={[styles.image, { aspectRatio }]}>
      <SvgAst ast={ast} override={{ width: '100%', height: '100%' }} />
    </View>
  );
}

/** A figure above its caption. If `path` is not in `figuresByPath`, only the caption shows. */
export function Figure({ path, caption }: { path: string; caption: string }): ReactElement {
  const svg = useMarkdownContext().figuresByPath?.[path];
  const hasImage = typeof svg === 'string';

  return (
    <Card style={styles.card}>
      {hasImage && <FigureImage svg={svg} caption={caption} />}
      <AppText aria-hidden={hasImage} variant="caption" color="textSecondary" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  image: { width: '100%', maxWidth: MAX_FIGURE_WIDTH, alignSelf: 'center' },
});
