import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/theme';
import { getShortLabel, type ItemMarker } from '@/domain/simulations/itemLocations';

type Props = { markers: ItemMarker[]; currentItemId: string; onSelect: (itemId: string) => void };

export function ItemButtons({ markers, currentItemId, onSelect }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const styles = useStyles();

  function renderButton({ id, label, isAnswered, isBookmarked }: ItemMarker): ReactElement {
    const isCurrent = id === currentItemId;
    const blankColor = isCurrent ? 'primaryText' : 'textSecondary';
    const descriptions = [
      t('itemTitle', { label }),
      t(isAnswered ? 'runner.answered' : 'runner.unanswered'),
      isBookmarked && t('runner.bookmarked'),
    ];
    return (
      <Touchable
        key={id}
        aria-label={descriptions.filter(Boolean).join(', ')}
        onPress={() => onSelect(id)}
        style={[styles.button, isCurrent && styles.currentButton]}
      >
        <View style={[styles.disc, isAnswered && styles.answeredDisc]}>
          <AppText
            variant="label"
            color={isAnswered ? 'onPrimary' : blankColor}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {getShortLabel(label)}
          </AppText>
        </View>
        {isBookmarked && (
          <View style={styles.bookmark}>
            <Icon icon={Bookmark} color="warningText" size={12} strokeWidth={3} />
          </View>
        )}
      </Touchable>
    );
  }

  return <View style={styles.row}>{markers.map(renderButton)}</View>;
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', maxWidth: 400 },
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: RADII.pill },
  currentButton: { padding: 2, borderColor: colors.primaryText, borderWidth: 2 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  answeredDisc: { backgroundColor: colors.primary, borderColor: colors.primary },
  bookmark: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    padding: SPACING.xs,
    backgroundColor: colors.warningContainer,
    borderRadius: RADII.pill,
  },
}));
