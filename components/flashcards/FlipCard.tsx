import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyleHook } from '@/components/ui/theme';
import { DURATIONS_MS, RADII, SPACING } from '@/constants/theme';
import type { ReviewStep } from '@/domain/flashcards/reviewSession';
import { getPlainText } from '@/domain/markdown/getPlainText';
import { parseText } from '@/domain/markdown/parseText';

import { CardFace } from './CardFace';

const PERSPECTIVE = 1600;
const FLIP_DEGREES = 180;
const EDGE_ON_DEGREES = 90;

type Props = { step: ReviewStep; isRevealed: boolean; hasNextCard: boolean; onReveal: () => void };

/** Flips once, so give each step its own `key`. The back is not mounted until `isRevealed`. */
export function FlipCard({ step, isRevealed, hasNextCard, onReveal }: Props): ReactElement {
  const styles = useStyles();
  const [isFlipFinished, setIsFlipFinished] = useState(false);
  const rotationDegrees = useSharedValue(0);
  const { front, back, textFormat } = step.card;
  const visibleText = isRevealed ? back : front;

  useEffect(() => {
    if (!isRevealed) return;
    // Under reduced motion, `withTiming` jumps to its target.
    rotationDegrees.set(
      withTiming(FLIP_DEGREES, { duration: DURATIONS_MS.slow }, () => {
        scheduleOnRN(setIsFlipFinished, true);
      }),
    );
  }, [isRevealed, rotationDegrees]);

  useEffect(() => {
    const blocks = parseText(visibleText, textFormat);
    AccessibilityInfo.announceForAccessibility(getPlainText(blocks));
  }, [visibleText, textFormat]);

  const frontStyle = useAnimatedStyle(() => ({
    opacity: rotationDegrees.get() < EDGE_ON_DEGREES ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${rotationDegrees.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: rotationDegrees.get() < EDGE_ON_DEGREES ? 0 : 1,
    transform: [
      { perspective: PERSPECTIVE },
      { rotateY: `${rotationDegrees.get() - FLIP_DEGREES}deg` },
    ],
  }));

  return (
    <View style={styles.container}>
      {hasNextCard && <View style={styles.nextCardEdge} />}
      {/* Without its own native view, iOS would draw half of a rotating face behind the edge. */}
      <View collapsable={false} style={styles.faces}>
        {!isFlipFinished && (
          <Animated.View aria-hidden={isRevealed} style={[StyleSheet.absoluteFill, frontStyle]}>
            <CardFace step={step} side="front" onPress={onReveal} />
          </Animated.View>
        )}
        {isRevealed && (
          <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
            <CardFace step={step} side="back" />
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1 },
  faces: { flex: 1, marginBottom: SPACING.md },
  nextCardEdge: {
    position: 'absolute',
    top: SPACING.xxl,
    right: SPACING.xl,
    bottom: 0,
    left: SPACING.xl,
    backgroundColor: colors.primaryContainer,
    borderRadius: RADII.sheet,
  },
}));
