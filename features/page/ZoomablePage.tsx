import { createContext, type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Rect, Size } from '@/model/geometry';
import type { PageText } from '@/model/pageText';
import { PAGE_COLORS } from '@/theme/tokens';

import { PagePicture } from './PagePicture';
import type { PageHandlers } from './rules/pageGestures';
import { fitScale, type Stage } from './rules/viewport';
import { useCamera } from './useCamera';
import { usePageGesture, useWheel } from './usePageGesture';

interface PageScale {
  /** Layout units to a page point. */
  scale: number;
  /** Layout units to a screen point, for what keeps its size at any zoom. */
  steady: number;
}

/** For the layers drawn over the page. */
export const PageScaleContext = createContext<PageScale>({ scale: 1, steady: 1 });

interface Props extends Partial<Pick<Stage, 'footroom' | 'covered'>> {
  page: PageText;
  /** The part of the page to keep in view. */
  focus?: Rect;
  handlers: PageHandlers;
  children?: ReactNode;
}

/** The widest picture, in pixels. Android's page view keeps only so many tiles. */
const MAX_PICTURE_WIDTH = Platform.OS === 'android' ? 2400 : 4096;
const FROM_CORNER = { position: 'absolute', transformOrigin: 'top left' } as const;

function PageOnStage({
  size,
  page,
  footroom = 0,
  covered = 0,
  focus,
  handlers,
  children,
}: Props & { size: Size }): ReactElement {
  const stage = { ...size, page, footroom, covered };
  const { camera, style, zoom } = useCamera(stage, page.page, focus);
  const gesture = usePageGesture(camera, handlers);
  const stageView = useRef<View>(null);
  useWheel(stageView, camera);

  // A scaled picture blurs, so once a zoom settles the page is laid out that large and scaled back.
  const fit = fitScale(stage);
  const detail = Math.max(
    1,
    Math.min(zoom, MAX_PICTURE_WIDTH / (page.width * fit * PixelRatio.get())),
  );
  const pageScale = useMemo(
    () => ({ scale: fit * detail, steady: detail / zoom }),
    [fit, detail, zoom],
  );
  const sized = (scale: number): Size => ({
    width: page.width * scale,
    height: page.height * scale,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="none">
      <View ref={stageView} collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View
          testID="script-page"
          style={[FROM_CORNER, sized(fit), { backgroundColor: PAGE_COLORS.paper }, style]}
        >
          <View
            style={[FROM_CORNER, sized(pageScale.scale), { transform: [{ scale: 1 / detail }] }]}
          >
            <PagePicture page={page} scale={pageScale.scale} />
            <PageScaleContext value={pageScale}>{children}</PageScaleContext>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** One page that pans and zooms. Its children are drawn over it. */
export function ZoomablePage(props: Props): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="page-stage"
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <PageOnStage size={size} {...props} />}
    </View>
  );
}
