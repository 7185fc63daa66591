import { type RefObject, useEffect, useState } from 'react';
import { Platform, type View } from 'react-native';
import { Gesture, type PanGesture, PointerType } from 'react-native-gesture-handler';

import { useStableCallback } from '@/utils/useStableCallback';

import { type Camera, pageGestures, type PageHandlers } from './rules/pageGestures';
import { trackTouches } from './rules/touchTracker';
import { carried } from './rules/viewport';

/** One gesture claims every contact on the stage, and our own tracker says what they mean. */
export function usePageGesture(camera: Camera, handlers: PageHandlers): PanGesture {
  const currentHandlers = useStableCallback(() => handlers);
  const [gesture] = useState(() => {
    const tracker = trackTouches(pageGestures(camera, currentHandlers));
    return Gesture.Pan()
      .withTestId('page')
      .runOnJS(true)
      .minDistance(1)
      .shouldCancelWhenOutside(false)
      .onTouchesDown(({ changedTouches, pointerType }) =>
        tracker.down(
          changedTouches,
          pointerType !== PointerType.STYLUS && pointerType !== PointerType.MOUSE,
        ),
      )
      .onTouchesMove(({ changedTouches }) => tracker.move(changedTouches))
      .onTouchesUp(({ changedTouches }) => tracker.up(changedTouches))
      .onTouchesCancelled(() => tracker.cancel());
  });
  return gesture;
}

const WHEEL_REST_MS = 150;

/** A wheel or trackpad pans, and zooms with Ctrl. React Native reports it only in a browser. */
export function useWheel(stage: RefObject<View | null>, camera: Camera): void {
  useEffect(() => {
    const element: unknown = stage.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return undefined;
    let rest: ReturnType<typeof setTimeout> | undefined;
    const turn = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const from = { x: event.clientX - left, y: event.clientY - top };
      const zooms = event.ctrlKey || event.metaKey;
      const to = zooms ? from : { x: from.x - event.deltaX, y: from.y - event.deltaY };
      camera.follow(
        carried(camera.stage(), camera.view(), from, to, zooms ? 2 ** (-event.deltaY / 200) : 1),
      );
      clearTimeout(rest);
      rest = setTimeout(() => camera.settle(camera.view()), WHEEL_REST_MS);
    };
    element.addEventListener('wheel', turn, { passive: false });
    return () => {
      clearTimeout(rest);
      element.removeEventListener('wheel', turn);
    };
  }, [stage, camera]);
}
