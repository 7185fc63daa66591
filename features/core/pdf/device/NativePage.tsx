import { type ComponentRef, memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Platform, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { PAGE_COLORS } from '@/theme/tokens';
import { useStableCallback } from '@/utils/useStableCallback';

import { storedFile } from '../../files/deviceFiles';
import type { PageView } from '../PdfEngine';

/** Android reloads the document whenever a prop changes, so none of these ever does. */
const SteadyPdf = memo(Pdf);
const FILL = { flex: 1, backgroundColor: PAGE_COLORS.paper };
const nothing = (): ReactElement => <View />;

/** One page as a picture. One instance shows every page, since unmounting can crash on Android. */
export function NativePage({
  page,
  path,
  width,
  height,
  onError,
}: PageView & { page: number }): ReactElement {
  const pdf = useRef<ComponentRef<typeof Pdf>>(null);
  const hasLoaded = useRef(false);
  const source = useMemo(() => ({ uri: storedFile(path).uri }), [path]);
  const reportError = useStableCallback(onError);
  const showPage = useStableCallback(() => {
    if (hasLoaded.current) pdf.current?.setPage(page);
  });
  const showAfterLoad = useStableCallback(() => {
    hasLoaded.current = true;
    showPage();
  });
  useEffect(showPage, [page, showPage]);

  // A load or a relayout goes back to the first page, so the page is set again after each.
  return (
    <View
      pointerEvents="none"
      style={{ width, height }}
      onLayout={() => requestAnimationFrame(showPage)}
    >
      <SteadyPdf
        ref={pdf}
        source={source}
        style={FILL}
        spacing={0}
        fitPolicy={0}
        minScale={1}
        maxScale={1}
        singlePage={Platform.OS === 'ios'}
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
  );
}
