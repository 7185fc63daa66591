import { Fragment, type ReactElement, use } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { PageScaleContext } from '@/features/page/ZoomablePage';
import type { Annotation } from '@/model/annotation';
import { grownTo, type Rect } from '@/model/geometry';
import type { PageText } from '@/model/pageText';
import { PAGE_COLORS, SPACING } from '@/theme/tokens';

import { placed } from './MarkShape';
import { controlsOf } from './rules/handles';

const { paper, selection } = PAGE_COLORS;
const KNOB = 13;

/** The selected mark's frame and handles, which keep their size on screen at any zoom. */
export function SelectionControls({
  mark,
  page,
}: {
  mark: Annotation;
  page: PageText;
}): ReactElement {
  const { scale, steady } = use(PageScaleContext);
  const screenPoint = steady / scale;
  const { frame, handles } = controlsOf(mark, page, 1 / screenPoint);
  const around = (rect: Rect, extra: number): ViewStyle =>
    placed(grownTo(rect, rect.w + extra * screenPoint, rect.h + extra * screenPoint), scale);
  const outline = { borderColor: selection, borderWidth: steady, borderRadius: 3 * steady };
  const knob = {
    width: KNOB * steady,
    height: KNOB * steady,
    borderRadius: KNOB * steady,
    borderWidth: 1.5 * steady,
    borderColor: paper,
    backgroundColor: selection,
  };
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {frame ? (
        <View style={[around(frame, 6), outline, { borderStyle: 'dashed' }]} />
      ) : (
        mark.rects.map((rect, index) => (
          <View key={index} style={[placed(rect, scale), { backgroundColor: `${selection}1F` }]} />
        ))
      )}
      {handles.map(({ name, x, y, stem }) => (
        <Fragment key={name}>
          {stem && <View style={[around(stem, 1.5), { backgroundColor: selection }]} />}
          <View
            testID={`handle-${name}`}
            className="items-center justify-center"
            style={around({ x, y, w: 0, h: 0 }, SPACING.touch)}
          >
            <View style={knob} />
          </View>
        </Fragment>
      ))}
    </View>
  );
}
