import { groupBy } from '@/utils/collections';
import { nameKey } from '@/utils/text';
import { compareNames } from '@/utils/compareNames';

import type { Column } from './columns';
import type { Row } from './rows';

/** Sorts rows that are in script order. Ties keep that order, and blanks come last either way. */
export function sortRows(rows: readonly Row[], column: Column, descending: boolean): Row[] {
  const ties = groupBy(rows, (row) => {
    const value = (column.rank ?? column.value)(row) ?? '';
    return typeof value === 'string' ? nameKey(value) : Number(value);
  });
  const compare = (a: string | number, b: string | number): number =>
    typeof a === 'number' && typeof b === 'number' ? a - b : compareNames(String(a), String(b));
  const keys = [...ties.keys()]
    .filter((key) => key !== '')
    .sort((a, b) => (descending ? compare(b, a) : compare(a, b)));
  return [...keys, ''].flatMap((key) => ties.get(key) ?? []);
}
