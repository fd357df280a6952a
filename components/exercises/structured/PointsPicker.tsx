import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSpokenText } from '@/components/exercises/getSpokenText';
import { Markdown } from '@/components/markdown/Markdown';
import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { Requirement } from '@/domain/exercises/rubricSchema';
import { listAllowedPoints } from '@/domain/exercises/selfAssessment';

type Props = {
  requirement: Requirement;
  selectedPoints: number | null;
  isDisabled: boolean;
  onSelect: (points: number) => void;
};

/** The scores of one requirement: a described row per level, or chips when it has no levels. */
export function PointsPicker({
  requirement,
  selectedPoints,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation(['exercises', 'common']);
  const styles = useStyles();
  const { levels } = requirement;

  function renderOption(points: number): ReactElement {
    const isSelected = points === selectedPoints;
    const color = isSelected ? 'onPrimary' : 'textPrimary';
    const pointsLabel = t('common:pointCount', { count: points });
    const description =
      levels &&
      (levels.find((level) => level.points === points)?.description ?? t('structured.zeroLevel'));

    return (
      <Touchable
        key={points}
        role="radio"
        aria-checked={isSelected}
        aria-label={description ? `${pointsLabel}: ${getSpokenText(description)}` : pointsLabel}
        disabled={isDisabled}
        onPress={() => onSelect(points)}
        style={[styles.option, !levels && styles.chip, isSelected && styles.selectedOption]}
      >
        <AppText variant="label" color={color} align="center" style={styles.points}>
          {t('structured.shortPoints', { points })}
        </AppText>
        {description !== undefined && (
          <View style={styles.description}>
            <Markdown source={description} variant="body" color={color} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={getSpokenText(requirement.requirement)}
      style={[styles.group, !levels && styles.chipGroup]}
    >
      {listAllowedPoints(requirement).map(renderOption)}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: SPACING.sm },
  chipGroup: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderColor: colors.border,
    borderRadius: RADII.small,
    borderWidth: 2,
  },
  chip: { flexGrow: 1, maxWidth: 80, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  selectedOption: { backgroundColor: colors.primary, borderColor: colors.primaryText },
  points: { minWidth: 28 },
  description: { flex: 1 },
}));
