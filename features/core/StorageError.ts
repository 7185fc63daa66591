const CAUSES = {
  full: 'Storage is full. Free some space on this device, then retry.',
  newerVersion: 'They were saved by a newer version of Slugmark. Update the app to open them.',
  failed: 'This device’s storage could not be read or written.',
};

/** Its message gives the cause in the user's words. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(readonly failure: keyof typeof CAUSES) {
    super(CAUSES[failure]);
  }
}

/** How SQLite, Android, iOS and browsers each say that there is no room. */
const NO_ROOM =
  /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|out of space|Code=640|QuotaExceeded/i;

/** Keeps only the kind of failure: Drizzle's own message quotes the user's notes. */
export function asStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  if (error instanceof Error && error.cause) return asStorageError(error.cause);
  return new StorageError(NO_ROOM.test(String(error)) ? 'full' : 'failed');
}

export function throwAsStorageError(error: unknown): never {
  throw asStorageError(error);
}
