import { oncePer } from './oncePer';

/** Looks records up by id. The index is built once for each list. */
export const indexById = oncePer(
  <T extends { id: string }>(records: readonly T[]): ReadonlyMap<string, T> =>
    new Map(records.map((record) => [record.id, record])),
);

const lastFound = new WeakMap<object, { id: string }>();

/** For a list that changes too often to index. Asking for the same record again costs nothing. */
export function findById<T extends { id: string }>(
  records: readonly T[],
  id: string,
): T | undefined {
  const last = lastFound.get(records) as T | undefined;
  const found = last?.id === id ? last : records.find((record) => record.id === id);
  if (found) lastFound.set(records, found);
  return found;
}

export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The key with the most items, or the most weight. The first wins a tie. */
export function commonest<T, Key>(
  items: Iterable<T>,
  keyOf: (item: T) => Key,
  weightOf: (item: T) => number = () => 1,
): Key | undefined {
  const weights = new Map<Key, number>();
  for (const item of items) {
    const key = keyOf(item);
    weights.set(key, (weights.get(key) ?? 0) + weightOf(item));
  }
  return leastBy(weights, ([, weight]) => -weight)?.[0];
}

/** The item with the lowest score. The first wins a tie. */
export function leastBy<T>(items: Iterable<T>, scoreOf: (item: T) => number): T | undefined {
  let least: T | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score < lowest) [least, lowest] = [item, score];
  }
  return least;
}

export function sumBy<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** The value that the given share of the values lie below. */
export function quantile(values: readonly number[], share: number): number | undefined {
  return Float64Array.from(values).sort()[Math.floor(values.length * share)];
}

export function median(values: readonly number[]): number | undefined {
  return quantile(values, 0.5);
}

/** The fraction of the items that pass the test, or 0 when there are none. */
export function shareOf<T>(items: readonly T[], test: (item: T, index: number) => unknown): number {
  return items.filter(test).length / (items.length || 1);
}

export function chunksOf<T>(items: readonly T[], size: number): T[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, index) => items.slice(index * size, (index + 1) * size));
}

/** The list without the item if it has it, and with it if not. */
export function toggled<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
