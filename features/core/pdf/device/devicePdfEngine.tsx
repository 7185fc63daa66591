import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { create } from 'zustand';

import { toggled } from '@/utils/collections';

import type { FileStore } from '../../files/FileStore';
import type { PdfEngine } from '../PdfEngine';
import { createTextEngine } from '../textEngine';
import { NativePage } from './NativePage';
import PdfiumPage from './PdfiumPage';
import { type ReaderPage, webViewConnector } from './webViewBridge';

/** On iOS each WebView has a process of its own. On Android they would share one thread. */
const READER_COUNT = Platform.OS === 'ios' ? 2 : 1;

/** Text from PDFium in WebViews that live only during an import; pictures from react-native-pdf. */
export function createDevicePdfEngine(files: FileStore): PdfEngine {
  const useReaders = create<{ pages: ReaderPage[] }>(() => ({ pages: [] }));
  const connect = webViewConnector((page) => {
    const toggle = (): void =>
      useReaders.setState(({ pages }) => ({ pages: toggled(pages, page) }));
    toggle();
    return toggle;
  });

  function Host(): ReactNode {
    // One point square and on screen, because a hidden WebView may be suspended.
    return useReaders().pages.map(({ id, exchange }) => (
      <View
        key={id}
        aria-hidden
        pointerEvents="none"
        className="absolute bottom-0 h-px w-px overflow-hidden"
      >
        <PdfiumPage exchange={exchange} dom={{ scrollEnabled: false }} />
      </View>
    ));
  }

  return {
    ...createTextEngine(files, connect, READER_COUNT),
    renderPage: (page, view) => <NativePage page={page} {...view} />,
    Host,
  };
}
