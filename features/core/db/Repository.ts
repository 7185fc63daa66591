import type { Changes, RecordKind, RecordOf } from '@/model/records';

/** The app's stored records. Every method rejects with a `StorageError`. */
export interface Repository {
  /** All records of a kind, or one project's, in no particular order. */
  list<Kind extends RecordKind>(kind: Kind, projectId?: string): Promise<RecordOf<Kind>[]>;
  get<Kind extends RecordKind>(kind: Kind, id: string): Promise<RecordOf<Kind> | undefined>;
  /** Writes all of the changes or none. */
  save(changes: Changes): Promise<void>;
  /** Removes a project and all of its records. */
  remove(projectId: string): Promise<void>;
}
