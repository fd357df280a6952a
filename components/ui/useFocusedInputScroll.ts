import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Keeps the field's label in view. */
const TOP_MARGIN = SPACING.xxl;

type ScrollRefs = {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
};

/** Scrolls to the focused input after the keyboard has shrunk its scroll view, as iOS does not. */
export function useFocusedInputScroll(): ScrollRefs {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - TOP_MARGIN }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
