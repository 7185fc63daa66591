import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { requiredContext } from '@/utils/requiredContext';

import type { Column } from '../rules/columns';

export interface SideScroll {
  scrolled: SharedValue<number>;
  /** Scrolls until the whole column shows beside the pinned one. */
  reveal(column: Column): void;
}

export const [SideScrollContext, useSideScroll] = requiredContext<SideScroll>('Side scroll');

/** Stays at the left edge while the table scrolls sideways beneath it. */
export function Pinned({
  width,
  ground,
  children,
}: {
  width: number;
  ground: ColorName;
  children: ReactNode;
}): ReactElement {
  const palette = usePalette();
  const { scrolled } = useSideScroll();
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: scrolled.get() }] }));
  const look = {
    width,
    zIndex: 1,
    backgroundColor: palette[ground],
    borderColor: palette.line,
    borderRightWidth: StyleSheet.hairlineWidth,
  };
  return (
    <Animated.View style={[look, { flexDirection: 'row' }, following]}>{children}</Animated.View>
  );
}
