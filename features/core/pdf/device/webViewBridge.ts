import { fromUint8Array } from 'js-base64';

import { newId } from '@/utils/newId';

import type { ConnectReader, ReaderJob, ReaderReply } from '../readerJobs';

/** The page calls this with its last reply, or null at its start, and gets its next job. */
export type Exchange = (reply: ReaderReply | null) => Promise<ReaderJob<string>>;

/** One life of the reader's page. A new id mounts a new WebView. */
export interface ReaderPage {
  id: string;
  exchange: Exchange;
}

/** The page asks for each job, so that none is sent before it is listening. */
export function webViewConnector(mount: (page: ReaderPage) => () => void): ConnectReader {
  return (onReply) => {
    const jobs: ReaderJob<string>[] = [];
    let handOver: ((job: ReaderJob<string>) => void) | undefined;
    let hasStarted = false;

    function deliver(): void {
      if (!handOver || jobs.length === 0) return;
      handOver(jobs.splice(0, 1)[0]);
      handOver = undefined;
    }

    const exchange: Exchange = (reply) => {
      // A page that starts twice was reloaded by the system, and has lost the file.
      if (reply ?? hasStarted) onReply(reply ?? { failure: 'stalled' });
      hasStarted = true;
      return new Promise((resolve) => {
        handOver = resolve;
        deliver();
      });
    };

    const unmount = mount({ id: newId(), exchange });
    return {
      send(job) {
        jobs.push(job.kind === 'append' ? { ...job, bytes: fromUint8Array(job.bytes) } : job);
        deliver();
      },
      close: unmount,
    };
  };
}
