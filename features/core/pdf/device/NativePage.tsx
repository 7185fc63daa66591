import {
  type ComponentRef,
  memo,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { PAGE_COLORS } from '@/theme/tokens';
import { useStableCallback } from '@/utils/useStableCallback';

import { storedFile } from '../../files/deviceFiles';
import type { PageView } from '../PdfEngine';

/** Android reloads the document whenever a prop changes, so none of these ever does. */
const SteadyPdf = memo(Pdf);
const IS_IOS = Platform.OS === 'ios';
const FILL = { flex: 1, backgroundColor: PAGE_COLORS.paper };
const nothing = (): ReactElement => <View />;

/** One page as a picture. One instance shows every page, since unmounting can crash on Android. */
export function NativePage({
  page,
  path,
  width,
  height,
  widestWidth,
  onError,
}: PageView & { page: number }): ReactElement {
  const pdf = useRef<ComponentRef<typeof Pdf>>(null);
  const [hasLoaded, setLoaded] = useState(false);
  const source = useMemo(() => ({ uri: storedFile(path).uri }), [path]);
  const reportError = useStableCallback(onError);
  const showPage = useStableCallback(() => {
    if (hasLoaded) pdf.current?.setPage(page);
  });
  const showAfterLoad = useStableCallback(() => {
    setLoaded(true);
    showPage();
  });
  useEffect(showPage, [page, hasLoaded, showPage]);

  // iOS fits a page to the view only at a relayout, so a page of another width is given one.
  const [nudge, setNudge] = useState(0);
  const widthShare = (width / widestWidth).toFixed(3);
  useEffect(() => {
    if (IS_IOS && hasLoaded)
      requestAnimationFrame(() => setNudge((last) => (last ? 0 : StyleSheet.hairlineWidth)));
  }, [hasLoaded, widthShare]);
  // Android fits the widest page to the view, and centres the others at that scale.
  const viewWidth = IS_IOS ? width : widestWidth;

  // A load or a relayout goes back to the first page, so the page is set again after each.
  return (
    <View pointerEvents="none" style={{ width, height, alignItems: 'center', overflow: 'hidden' }}>
      <View
        style={{ width: viewWidth, height: height + nudge }}
        onLayout={() => requestAnimationFrame(showPage)}
      >
        <SteadyPdf
          ref={pdf}
          source={source}
          style={FILL}
          spacing={0}
          fitPolicy={0}
          // iOS applies a new scale within the old limits, so they leave room for any zoom.
          minScale={IS_IOS ? 0.1 : 1}
          maxScale={IS_IOS ? 10 : 1}
          singlePage={IS_IOS}
          scrollEnabled={false}
          enablePaging={false}
          enableDoubleTapZoom={false}
          enableTextSelection={false}
          showsHorizontalScrollIndicator={false}
          showsVerticalScrollIndicator={false}
          renderActivityIndicator={nothing}
          onLoadComplete={showAfterLoad}
          onError={reportError}
        />
      </View>
    </View>
  );
}
