import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CrashReporter } from '@/features/core/crash/CrashReporter';
import type { Repository } from '@/features/core/db/Repository';
import { asStorageError, type StorageError } from '@/features/core/StorageError';
import type { Changes } from '@/model/records';

export interface SaveQueue {
  /** Holds the failure for as long as edits are waiting because of it. */
  status: StoreApi<{ failure?: StorageError }>;
  add(changes: Changes, projectId?: string): void;
  /** Tries to write all that is waiting. Resolves when it has, or has failed again. */
  flush(): Promise<void>;
  /** Goes ahead of waiting edits, because deleting a project is how a user makes room for them. */
  removeProject(projectId: string): Promise<void>;
}

/** Writes edits at once and in order. One that fails waits in memory, with all that follow it. */
export function createSaveQueue(repository: Repository, crash: CrashReporter): SaveQueue {
  const status: SaveQueue['status'] = createStore(() => ({}));
  const inTurn = pLimit(1);
  let waiting: { changes: Changes; projectId?: string }[] = [];

  async function writeWaiting(): Promise<void> {
    try {
      while (waiting.length > 0) {
        await repository.save(waiting[0].changes);
        waiting.shift();
      }
      status.setState({ failure: undefined });
    } catch (error) {
      const failure = asStorageError(error);
      if (failure.failure !== 'full' && !status.getState().failure) crash.captureError(failure);
      status.setState({ failure });
    }
  }

  const flush = (): Promise<void> => inTurn(writeWaiting);

  return {
    status,
    flush,
    add(changes, projectId) {
      waiting.push({ changes, projectId });
      void flush();
    },
    removeProject: (projectId) =>
      inTurn(async () => {
        await repository.remove(projectId);
        waiting = waiting.filter((entry) => entry.projectId !== projectId);
        await writeWaiting();
      }),
  };
}
