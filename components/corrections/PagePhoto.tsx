import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '@/components/ui/theme';
import { RADII } from '@/constants/theme';

export function PagePhoto({ uri, pageNumber }: { uri: string; pageNumber: number }): ReactElement {
  const { t } = useTranslation('corrections');
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel={t('page.title', { pageNumber })}
      source={uri}
      contentFit="contain"
      // A disk cache would keep the photo after the account is erased.
      cachePolicy="memory"
      style={styles.photo}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  photo: {
    width: '100%',
    aspectRatio: 3 / 4,
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    borderRadius: RADII.small,
    borderWidth: 1,
  },
}));
