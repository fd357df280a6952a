import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import type { ColorToken } from '@/constants/theme';
import { getFormulaText } from '@/domain/markdown/getFormulaText';

type Props = { tex: string; svg: string; color: ColorToken; style: StyleProp<ViewStyle> };

/** A typeset formula, scaled to fit the size that `style` gives. */
export function FormulaImage({ tex, svg, color, style }: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={getFormulaText(tex)} style={style}>
      <SvgXml xml={svg} width="100%" height="100%" color={colors[color]} />
    </View>
  );
}
