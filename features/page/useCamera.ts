import { dequal } from 'dequal/lite';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Rect } from '@/model/geometry';
import { useStableCallback } from '@/utils/useStableCallback';

import type { Camera } from './rules/pageGestures';
import { AT_REST, confined, revealing, type Stage, type Viewport } from './rules/viewport';

interface MovingPage {
  camera: Camera;
  style: AnimatedStyle<ViewStyle>;
  /** The zoom at which the page last came to rest. */
  zoom: number;
}

const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

/** Moves the page without rendering, and keeps `focus` in view. */
export function useCamera(stage: Stage, pageNumber: number, focus: Rect | undefined): MovingPage {
  const currentStage = useStableCallback(() => stage);
  const [first] = useState(() => confined(stage, AT_REST));
  const shown = useSharedValue<Record<keyof Viewport, number>>({ ...first });
  const [zoom, setZoom] = useState(1);

  const [camera] = useState((): Camera => {
    let target = first;
    return {
      stage: currentStage,
      view: () => target,
      follow(view) {
        target = view;
        shown.set({ ...view });
      },
      settle(view) {
        if (!dequal(view, target)) shown.set(withTiming({ ...view }, GLIDE));
        target = view;
        setZoom(view.zoom);
      },
    };
  });

  // A new page starts at its top, at the same zoom.
  useEffect(
    () => camera.follow(confined(camera.stage(), { ...camera.view(), y: Infinity })),
    [camera, pageNumber],
  );

  const reframe = useEffectEvent(() =>
    camera.settle(focus ? revealing(stage, camera.view(), focus) : confined(stage, camera.view())),
  );
  const { width, height, footroom, covered, page } = stage;
  useEffect(
    () => reframe(),
    [
      width,
      height,
      footroom,
      covered,
      page.width,
      page.height,
      pageNumber,
      focus?.x,
      focus?.y,
      focus?.w,
      focus?.h,
    ],
  );

  const style = useAnimatedStyle(() => {
    const view = shown.get();
    return { transform: [{ translateX: view.x }, { translateY: view.y }, { scale: view.zoom }] };
  });
  return { camera, style, zoom };
}
