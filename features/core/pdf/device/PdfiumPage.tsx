'use dom';

import type { DOMProps } from 'expo/dom';
import { toUint8Array } from 'js-base64';
import { useEffect, useEffectEvent } from 'react';

import { createReader } from '../pdfium/reader';
import { startPdfium } from '../pdfium/runtime';
import type { ReaderReply } from '../readerJobs';
import { PDFIUM_BASE64 } from './wasm.generated';
import type { Exchange } from './webViewBridge';

/** Runs PDFium in a WebView, because Hermes has no WebAssembly. It draws nothing. */
export default function PdfiumPage({ exchange }: { exchange: Exchange; dom?: DOMProps }): null {
  const work = useEffectEvent(async (): Promise<never> => {
    const run = createReader(startPdfium(toUint8Array(PDFIUM_BASE64)));
    let reply: ReaderReply | null = null;
    for (;;) {
      const job = await exchange(reply);
      reply = await run(job.kind === 'append' ? { ...job, bytes: toUint8Array(job.bytes) } : job);
    }
  });
  useEffect(() => void work(), []);
  return null;
}
