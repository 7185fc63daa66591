import { useMemo, useState } from 'react';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sumBy } from '@/utils/collections';

import type { Column } from '../rules/columns';

interface ColumnWindow {
  /** Element comes first and is pinned, since it names the row. */
  shown: Column[];
  inView: Column[];
  scrolled: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
}

/** The most of the screen's width that the pinned column may take. */
const PINNED_SHARE = 0.4;
/** The window moves in steps of so many points. */
const STEP = 120;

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
        const start = sumBy(shown.slice(0, index), (before) => before.width);
        return (
          index === 0 || (start + column.width > step * STEP && start < (step + 1) * STEP + width)
        );
      }),
    [shown, step, width],
  );
  return { shown, inView, scrolled, onScroll };
}
