import { memo, type ReactElement, use } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PageScaleContext } from '@/features/page/ZoomablePage';
import type { Annotation } from '@/model/annotation';
import { boundsOf, type Point, type Rect } from '@/model/geometry';
import { ANNOTATION_TYPE_LABELS } from '@/model/shape';
import { PAGE_COLORS } from '@/theme/tokens';

/** In page points. */
const PEN_WIDTH = 1.8;
const NOTE_PAPER = 'M4 0h16a4 4 0 0 1 4 4v12l-8 8H4a4 4 0 0 1-4-4V4a4 4 0 0 1 4-4z';
const NOTE_WRITING = 'M6 7h12M6 12h12M6 17h6';

export function markLabel({ type, text }: Annotation): string {
  return `${ANNOTATION_TYPE_LABELS[type]}: ${text}`;
}

/** Lays a rectangle of the page out, measured from `origin`. */
export function placed(
  { x, y, w, h }: Rect,
  scale: number,
  origin: Point = { x: 0, y: 0 },
): ViewStyle {
  return {
    position: 'absolute',
    left: (x - origin.x) * scale,
    top: (y - origin.y) * scale,
    width: w * scale,
    height: h * scale,
  };
}

interface Props {
  mark: Annotation;
  color: string;
}

function drawing(
  { mark, color }: Props,
  bounds: Rect,
  scale: number,
): ReactElement | ReactElement[] {
  const bars = (barOf: (rect: Rect) => Rect, style: ViewStyle): ReactElement[] =>
    mark.rects.map((rect, index) => (
      <View key={index} style={[placed(barOf(rect), scale, bounds), style]} />
    ));
  const rule = (depth: number): ReactElement[] =>
    bars((rect) => ({ ...rect, y: rect.y + (rect.h - PEN_WIDTH) * depth, h: PEN_WIDTH }), {
      backgroundColor: color,
    });
  const padded = ({ x, y, w, h }: Rect): Rect => ({
    x: x - PEN_WIDTH,
    y: y - PEN_WIDTH,
    w: w + 2 * PEN_WIDTH,
    h: h + 2 * PEN_WIDTH,
  });

  switch (mark.type) {
    case 'highlight':
      return bars((rect) => rect, { backgroundColor: `${color}4D`, borderRadius: 1.5 * scale });
    case 'underline':
      return rule(1);
    case 'strikethrough':
      return rule(0.5);
    case 'rectangle':
      return bars((rect) => rect, {
        backgroundColor: `${color}14`,
        borderColor: color,
        borderWidth: PEN_WIDTH * scale,
        borderRadius: 2 * scale,
      });
    case 'textNote':
      return (
        <Svg width={bounds.w * scale} height={bounds.h * scale} viewBox="0 0 24 24">
          <Path d={NOTE_PAPER} fill={color} />
          <Path
            d={NOTE_WRITING}
            stroke={PAGE_COLORS.paper}
            strokeWidth={PEN_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      );
    case 'freehand': {
      const area = padded(bounds);
      // Each stroke starts with a line to its own first point, so that a dot shows.
      const strokes = (mark.inkPaths ?? []).map(
        (path) => `M${path[0]} ${path[1]}L${path.join(' ')}`,
      );
      return (
        <View style={placed(area, scale, bounds)}>
          <Svg
            width={area.w * scale}
            height={area.h * scale}
            viewBox={`${area.x} ${area.y} ${area.w} ${area.h}`}
          >
            <Path
              d={strokes.join('')}
              fill="none"
              stroke={color}
              strokeWidth={PEN_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      );
    }
  }
}

/** One mark on the page. A draft is still being drawn, and is not yet a mark to a screen reader. */
export const MarkShape = memo(function MarkShape({
  isDraft,
  ...props
}: Props & { isDraft?: boolean }): ReactElement {
  const { scale } = use(PageScaleContext);
  const bounds = boundsOf(props.mark.rects);
  const identity = isDraft
    ? { testID: 'draft-mark' }
    : ({
        testID: 'mark',
        accessible: true,
        role: 'img',
        'aria-label': markLabel(props.mark),
      } as const);
  return (
    <View {...identity} pointerEvents="box-only" style={placed(bounds, scale)}>
      {drawing(props, bounds, scale)}
    </View>
  );
});
