import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import type { ConnectReader } from '@/features/core/pdf/readerJobs';
import { type Detection, detectScenes } from '@/features/scenes/detection/detectScenes';
import { studyScript } from '@/features/scenes/detection/script';
import { DEFAULT_KEYWORDS } from '@/model/defaultKeywords';

import { readBytes } from './readBytes';

/** `npm run build:node` puts the thread's bundle beside this one. */
const connectThread: ConnectReader = (onReply) => {
  const worker = new Worker(join(__dirname, 'readerThread.js'));
  worker.on('message', (reply: string) => onReply(JSON.parse(reply)));
  return { send: (job) => worker.postMessage(job), close: () => void worker.terminate() };
};

/** The app's own engine and detection, with the default keywords. */
export async function scenesOf(bytes: Uint8Array): Promise<Detection> {
  return detectScenes(
    studyScript(await readBytes(bytes, connectThread, availableParallelism()), DEFAULT_KEYWORDS),
  );
}
