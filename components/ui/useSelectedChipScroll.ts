import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The distance from the left edge to the selected chip, which keeps the previous chip visible. */
const SELECTED_CHIP_INSET = 112;

type SelectedChipScroll<Value> = {
  scrollViewRef: RefObject<ScrollView | null>;
  setChipOffset: (value: Value, offset: number) => void;
  scrollToSelectedChip: () => void;
};

/** Scrolls a horizontal list to the chip of `selectedValue`, on layout and on every change. */
export function useSelectedChipScroll<Value>(selectedValue: Value): SelectedChipScroll<Value> {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Value, number>());
  const isMotionReduced = useReducedMotion();

  const scrollToSelectedChip = useCallback(() => {
    const offset = chipOffsetsRef.current.get(selectedValue);
    if (offset === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, offset - SELECTED_CHIP_INSET),
      animated: !isMotionReduced,
    });
  }, [selectedValue, isMotionReduced]);

  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  function setChipOffset(value: Value, offset: number): void {
    chipOffsetsRef.current.set(value, offset);
    if (value === selectedValue) scrollToSelectedChip();
  }

  return { scrollViewRef, setChipOffset, scrollToSelectedChip };
}
