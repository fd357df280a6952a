import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type SelectedChipScroll<Value> = {
  scrollViewRef: RefObject<ScrollView | null>;
  setChipLayout: (value: Value, layout: LayoutRectangle) => void;
  setViewportWidth: (width: number) => void;
};

/** Centres the chip of `selectedValue` in a horizontal list, on layout and on every change. */
export function useSelectedChipScroll<Value>(selectedValue: Value): SelectedChipScroll<Value> {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipLayoutsRef = useRef(new Map<Value, LayoutRectangle>());
  const viewportWidthRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  const scrollToSelectedChip = useCallback(() => {
    const chipLayout = chipLayoutsRef.current.get(selectedValue);
    if (!chipLayout || viewportWidthRef.current === 0) return;
    const leftInset = Math.max(0, (viewportWidthRef.current - chipLayout.width) / 2);
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, chipLayout.x - leftInset),
      animated: !isMotionReduced,
    });
  }, [selectedValue, isMotionReduced]);

  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  function setChipLayout(value: Value, layout: LayoutRectangle): void {
    chipLayoutsRef.current.set(value, layout);
    if (value === selectedValue) scrollToSelectedChip();
  }

  function setViewportWidth(width: number): void {
    viewportWidthRef.current = width;
    scrollToSelectedChip();
  }

  return { scrollViewRef, setChipLayout, setViewportWidth };
}
