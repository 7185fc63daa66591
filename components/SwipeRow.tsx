import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useRecyclingState } from '@shopify/flash-list';

import { Icon } from './Icon';
import type { MenuAction } from './MoreMenu';

interface Props {
  /** Lists recycle rows, and a row that now shows another item must close. */
  itemId: string;
  actions: MenuAction[];
  /** A swipe with a mouse also presses the row, so the row is told to ignore that press. */
  children(isSwiped: boolean): ReactNode;
}

const ACTION_WIDTH = 60;

/** A list row with round actions behind it. Offer the same actions without a swipe, too. */
export function SwipeRow({ itemId, actions, children }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setSwiped] = useRecyclingState(false, [itemId]);
  useEffect(() => swipeable.current?.reset(), [itemId]);

  const renderActions = (): ReactElement => (
    <View
      className="flex-row items-center justify-evenly"
      style={{ width: actions.length * ACTION_WIDTH + 8 }}
    >
      {isSwiped &&
        actions.map(({ label, icon, isDestructive, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            className={`size-12 items-center justify-center rounded-full active:opacity-60 ${isDestructive ? 'bg-danger' : 'bg-accent'}`}
            onPress={() => {
              swipeable.current?.close();
              onPress();
            }}
          >
            <Icon name={icon} color="on-accent" />
          </Pressable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <View className="bg-surface">{children(isSwiped)}</View>
    </Swipeable>
  );
}
