import type { ReactElement } from 'react';

import { FormulaImage } from './FormulaImage';
import type { EnlargedFormulaProps } from './FormulaViewer';

const MAX_FONT_SIZE = 56;

/** The browser provides pinch zoom. */
export function EnlargedFormula({ tex, svg, widthEm }: EnlargedFormulaProps): ReactElement {
  return (
    <FormulaImage
      tex={tex}
      svg={svg}
      color="textPrimary"
      style={{ flex: 1, alignSelf: 'center', width: '92%', maxWidth: widthEm * MAX_FONT_SIZE }}
    />
  );
}
