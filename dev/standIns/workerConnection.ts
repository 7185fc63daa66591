import type { ConnectReader } from '@/features/core/pdf/readerJobs';

export const connectWorker: ConnectReader = (onReply) => {
  const worker = new Worker(new URL('./textWorker', window.location.href));
  worker.onmessage = ({ data }: MessageEvent<string>) => onReply(JSON.parse(data));
  worker.onerror = () => onReply({ failure: 'unavailable' });
  return { send: (job) => worker.postMessage(job), close: () => worker.terminate() };
};
