import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { Card } from '@/components/ui/Card';
import { createStyleHook } from '@/components/ui/theme';
import type { CardContent } from '@/domain/records/cardSchema';

/** Both sides of a card in full, with formulas and figures. In the editor, a side can be empty. */
export const CardPreview = memo(function CardPreview({
  front,
  back,
  textFormat,
  figuresByPath,
}: CardContent): ReactElement {
  const styles = useStyles();
  const textOptions = { textFormat, figuresByPath };
  return (
    <Card>
      {front !== '' && <Markdown {...textOptions} source={front} />}
      {front !== '' && back !== '' && <View style={styles.divider} />}
      {back !== '' && <Markdown {...textOptions} source={back} color="textSecondary" />}
    </Card>
  );
});

const useStyles = createStyleHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
