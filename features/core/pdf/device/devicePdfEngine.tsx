import type { ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import type { FileStore } from '../../files/FileStore';
import type { PdfEngine } from '../PdfEngine';
import { createTextEngine } from '../textEngine';
import { NativePage } from './NativePage';
import PdfiumPage from './PdfiumPage';
import { type ReaderPage, webViewConnector } from './webViewBridge';

/** Text from PDFium in a WebView that lives only during an import; pictures from react-native-pdf. */
export function createDevicePdfEngine(files: FileStore): PdfEngine {
  const useReader = create<{ page?: ReaderPage }>(() => ({}));

  function Host(): ReactNode {
    const { page } = useReader();
    if (!page) return null;
    // One point square and on screen, because a hidden WebView may be suspended.
    return (
      <View
        aria-hidden
        pointerEvents="none"
        className="absolute bottom-0 h-px w-px overflow-hidden"
      >
        <PdfiumPage key={page.id} exchange={page.exchange} dom={{ scrollEnabled: false }} />
      </View>
    );
  }

  return {
    ...createTextEngine(
      files,
      webViewConnector((page) => useReader.setState({ page })),
    ),
    renderPage: (page, view) => <NativePage page={page} {...view} />,
    Host,
  };
}
