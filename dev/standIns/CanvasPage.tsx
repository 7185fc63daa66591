import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { PageView } from '@/features/core/pdf/PdfEngine';

import type { PictureReply, PictureRequest } from './pictureWorker';

/** Stands in for react-native-pdf: PDFium draws the page in a Worker. */
export function CanvasPage({
  page,
  path,
  width,
  height,
  onError,
}: PageView & { page: number }): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const painter = useRef<Worker>(null);

  const show = useEffectEvent((reply: PictureReply) => {
    if (!reply) return onError();
    if (!canvas.current) return;
    Object.assign(canvas.current, { width: reply.picture.width, height: reply.picture.height });
    canvas.current.getContext('2d')?.drawImage(reply.picture, 0, 0);
    canvas.current.dataset.page = String(reply.page);
    reply.picture.close();
  });

  useEffect(() => {
    const worker = new Worker(new URL('./pictureWorker', window.location.href));
    worker.onmessage = ({ data }: MessageEvent<PictureReply>) => show(data);
    painter.current = worker;
    return () => worker.terminate();
  }, [path]);

  useEffect(() => {
    const pixels = (points: number): number =>
      Math.max(1, Math.round(points * window.devicePixelRatio));
    painter.current?.postMessage({
      path,
      page,
      width: pixels(width),
      height: pixels(height),
    } satisfies PictureRequest);
  }, [path, page, width, height]);

  return <canvas ref={canvas} style={{ width, height, pointerEvents: 'none' }} />;
}
