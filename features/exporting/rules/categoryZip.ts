import JSZip from 'jszip';

import type { Column } from '@/features/breakdown/rules/columns';
import { groupRows } from '@/features/breakdown/rules/grouping';
import type { Row } from '@/features/breakdown/rules/rows';
import { unusedName } from '@/utils/text';

import { csvOf } from './csv';
import { safeName } from './safeName';

/** One CSV for each category that has rows. */
export function categoryZip(
  production: string,
  columns: readonly Column[],
  rows: readonly Row[],
): Promise<Uint8Array> {
  const zip = new JSZip();
  const names: string[] = [];
  for (const group of groupRows(rows, 'category')) {
    const name = unusedName(`${production} - ${safeName(group.title, 'Category')}`, names);
    names.push(name);
    zip.file(`${name}.csv`, csvOf(columns, group.rows));
  }
  return zip.generateAsync({ type: 'uint8array' });
}
