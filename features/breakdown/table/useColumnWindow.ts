import { type RefObject, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import {
  type ScrollHandlerProcessed,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/model/geometry';
import { sumBy } from '@/utils/collections';
import { useStableCallback } from '@/utils/useStableCallback';

import type { Column } from '../rules/columns';
import type { SideScroll } from './Pinned';

interface ColumnWindow {
  /** Element comes first and is pinned, since it names the row. */
  shown: Column[];
  inView: Column[];
  sideScroll: SideScroll;
  scrollerRef: RefObject<ScrollView | null>;
  onScroll: ScrollHandlerProcessed;
}

/** The most of the screen's width that the pinned column may take. */
const PINNED_SHARE = 0.4;
/** The window moves in steps of so many points. */
const STEP = 120;

function startOf(columns: readonly Column[], column: Column): number {
  return sumBy(columns.slice(0, columns.indexOf(column)), ({ width }) => width);
}

/** Follows the table's sideways scroll on a screen of the given width. */
export function useColumnWindow(columns: readonly Column[], width: number): ColumnWindow {
  const scrolled = useSharedValue(0);
  const [step, setStep] = useState(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    const reached = Math.floor(x / STEP);
    if (reached !== Math.floor(scrolled.get() / STEP)) scheduleOnRN(setStep, reached);
    scrolled.set(x);
  });
  const shown = useMemo(
    () =>
      [...columns]
        .sort((a, b) => Number(b.id === 'text') - Number(a.id === 'text'))
        .map((column, index) =>
          index === 0
            ? { ...column, width: Math.min(column.width, Math.round(width * PINNED_SHARE)) }
            : column,
        ),
    [columns, width],
  );
  const inView = useMemo(
    () =>
      shown.filter((column, index) => {
        const start = startOf(shown, column);
        return (
          index === 0 || (start + column.width > step * STEP && start < (step + 1) * STEP + width)
        );
      }),
    [shown, step, width],
  );
  const scrollerRef = useRef<ScrollView>(null);
  const reveal = useStableCallback((column: Column) => {
    const start = startOf(shown, column);
    const x = clamp(scrolled.get(), start + column.width - width, start - shown[0].width);
    if (start > 0) scrollerRef.current?.scrollTo({ x, animated: false });
  });
  const sideScroll = useMemo(() => ({ scrolled, reveal }), [scrolled, reveal]);
  return { shown, inView, sideScroll, scrollerRef, onScroll };
}
