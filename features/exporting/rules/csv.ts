import Big from 'big.js';

import type { Column } from '@/features/breakdown/rules/columns';
import type { Row } from '@/features/breakdown/rules/rows';
import { plainAmount } from '@/model/money';

const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet runs text that starts like this, in the full-width forms too. */
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

function textField(text: string): string {
  const guarded = FORMULA.test(text) ? `'${text}` : text;
  return /[",\r\n]/.test(guarded) ? `"${guarded.replaceAll('"', '""')}"` : guarded;
}

function field(column: Column, row: Row): string {
  const value = column.value(row) ?? '';
  if (typeof value === 'string') return textField(value);
  return column.kind === 'money' ? plainAmount(value) : new Big(value).toFixed();
}

/** UTF-8 with a byte order mark, which is how Excel knows it from its own encoding. */
export function csvOf(columns: readonly Column[], rows: readonly Row[]): Uint8Array {
  const lines = [
    columns.map(({ name }) => textField(name)),
    ...rows.map((row) => columns.map((column) => field(column, row))),
  ];
  // A row whose only cell is blank must not read as an empty line.
  return new TextEncoder().encode(
    BYTE_ORDER_MARK + lines.map((line) => `${line.join(',') || '""'}\r\n`).join(''),
  );
}
