import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePaperTitle } from '@/components/simulations/usePaperTitle';
import { AppText } from '@/components/ui/AppText';
import { GradientView } from '@/components/ui/GradientView';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { GRADIENTS, RADII, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { type RunningAttempt, selectRunningAttempts } from '@/store/simulations/attemptSelectors';

import { Countdown } from './Countdown';

const MIN_TEXTS_WIDTH = 150;

function RunningAttemptCard({ attempt }: { attempt: RunningAttempt }): ReactElement {
  const { t } = useTranslation('simulations');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const title = usePaperTitle(attempt);

  return (
    <Touchable onPress={() => navigation.navigate('Simulation', { attemptId: attempt.id })}>
      <GradientView gradient={GRADIENTS.night} style={styles.card}>
        <View style={[styles.texts, { flexBasis: MIN_TEXTS_WIDTH * fontScale }]}>
          <AppText variant="caption" color="onPrimaryMuted">
            {t('archive.running')}
          </AppText>
          <AppText variant="subheading" color="onPrimary">
            {title}
          </AppText>
        </View>
        <Countdown attempt={attempt} />
        <Icon icon={ArrowRight} color="onPrimary" />
      </GradientView>
    </Touchable>
  );
}

export function RunningAttempts(): ReactElement[] {
  const attempts = useAppSelector(selectRunningAttempts);
  return attempts.map((attempt) => <RunningAttemptCard key={attempt.id} attempt={attempt} />);
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
