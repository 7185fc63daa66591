import { type RefObject, useRef } from 'react';
import { Platform, type ScrollView, TextInput, type View } from 'react-native';

interface FieldInView {
  scrollerRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** Call when the scroller changes size. */
  showField(): void;
}

/** Leaves the field's label in view above it. */
const HEADROOM = 32;

/** A sheet shrinks when the keyboard rises, which could leave the focused field below its edge. */
export function useFieldInView(): FieldInView {
  const scrollerRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  function showField(): void {
    if (Platform.OS === 'web' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, y) =>
      scrollerRef.current?.scrollTo({ y: Math.max(0, y - HEADROOM) }),
    );
  }
  return { scrollerRef, contentRef, showField };
}
