import { StorageError } from '@/features/core/StorageError';
import { parseRecord, RECORD_KINDS } from '@/model/records';

/** Set `isFull` to make every save fail as it would on a full device. */
export function memoryRepository() {
  const tables = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()]));
  const repository = {
    isFull: false,
    list: async (kind, projectId) =>
      [...tables[kind].values()].filter((record) => !projectId || record.projectId === projectId),
    get: async (kind, id) => tables[kind].get(id),
    async save(changes) {
      if (repository.isFull) throw new StorageError('full');
      for (const [kind, records] of Object.entries(changes)) {
        for (const [id, record] of Object.entries(records)) {
          if (record) tables[kind].set(id, parseRecord(kind, record));
          else tables[kind].delete(id);
        }
      }
    },
    async remove(projectId) {
      for (const table of Object.values(tables)) {
        for (const [id, record] of table)
          if (id === projectId || record.projectId === projectId) table.delete(id);
      }
    },
  };
  return repository;
}
