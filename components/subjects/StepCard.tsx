import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LinkCard } from '@/components/ui/LinkCard';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { createStyleHook } from '@/components/ui/theme';
import { MAX_CHROME_FONT_SCALE, RADII } from '@/constants/theme';
import type { SubjectId } from '@/domain/subjects/subjectIds';

import { useSubjectAccent } from './useSubjectAccent';

const MARKER_SIZE = 44;

type Props = {
  subjectId: SubjectId;
  stepNumber: number;
  title: string;
  subtitle: string;
  /** From 0 to 1. At 1, a check mark replaces the number. */
  progress: number;
  onPress: () => void;
};

/** A numbered chapter or lesson in a list. */
export function StepCard({ subjectId, stepNumber, progress, ...cardProps }: Props): ReactElement {
  const styles = useStyles();
  const accentColor = useSubjectAccent(subjectId);

  const marker =
    progress === 1 ? (
      <View style={styles.completedMarker}>
        <Icon icon={Check} color="successText" strokeWidth={3} />
      </View>
    ) : (
      <ProgressRing progress={progress} size={MARKER_SIZE} strokeWidth={4} color={accentColor}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {stepNumber}
        </AppText>
      </ProgressRing>
    );

  return <LinkCard {...cardProps} leading={marker} />;
}

const useStyles = createStyleHook((colors) => ({
  completedMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.successContainer,
    borderRadius: RADII.pill,
  },
}));
