import type Big from 'big.js';

import { VFX_TYPE_LABELS } from '@/model/annotation';
import type { CustomField } from '@/model/category';
import { COLUMN_NAMES } from '@/model/columnNames';
import { formatMoney, formatNumber, type NumberStyle } from '@/model/numberText';
import { UNASSIGNED } from '@/model/sceneAssignment';
import type { ChosenField, TypedField } from '@/model/typedFields';

import type { Row } from './rows';

/** A blank cell is '', null or undefined. */
export type CellValue = string | number | Big | null | undefined;

/** The one definition of a column, for the Table, the CSV and the report. */
export interface Column {
  id: string;
  name: string;
  /** In points on screen. The report keeps the proportions. */
  width: number;
  /** Text, unless given. */
  kind?: 'number' | 'money';
  /** Quoted from the script, and set in Courier. */
  isScript?: boolean;
  value(row: Row): CellValue;
  /** What it sorts by, where that is not its value. */
  rank?(row: Row): number | undefined;
  /** How a cell is edited. With neither, it is read only. */
  typed?: TypedField;
  chosen?: ChosenField;
}

const BUILT_IN: Record<keyof typeof COLUMN_NAMES, Omit<Column, 'id' | 'name'>> = {
  scene: {
    width: 104,
    value: ({ scene }) => scene?.number ?? UNASSIGNED,
    rank: ({ scene }) => scene?.order,
  },
  heading: { width: 200, isScript: true, value: ({ scene }) => scene?.heading },
  ie: { width: 76, value: ({ scene }) => scene?.ie },
  location: { width: 150, value: ({ scene }) => scene?.location },
  timeOfDay: { width: 116, value: ({ scene }) => scene?.timeOfDay },
  page: { width: 70, kind: 'number', value: ({ mark }) => mark.page },
  scriptPage: {
    width: 84,
    value: (row) => row.scriptPage,
    rank: (row) => (row.scriptPage ? row.mark.page : undefined),
  },
  category: { width: 128, value: ({ category }) => category?.name, chosen: 'category' },
  text: { width: 220, isScript: true, value: ({ mark }) => mark.text, typed: 'text' },
  character: { width: 120, value: ({ mark }) => mark.character, typed: 'character' },
  note: { width: 220, value: ({ mark }) => mark.note, typed: 'note' },
  vfxType: {
    width: 112,
    value: ({ mark }) => mark.vfxType && VFX_TYPE_LABELS[mark.vfxType],
    chosen: 'vfxType',
  },
  complexity: {
    width: 112,
    kind: 'number',
    value: ({ mark }) => mark.complexity,
    typed: 'complexity',
  },
  vendor: { width: 130, value: ({ mark }) => mark.vendor, typed: 'vendor' },
  qty: { width: 80, kind: 'number', value: ({ mark }) => mark.qty, typed: 'qty' },
  unitCost: { width: 116, kind: 'money', value: ({ mark }) => mark.unitCost, typed: 'unitCost' },
  days: { width: 80, kind: 'number', value: ({ mark }) => mark.days, typed: 'days' },
  lineTotal: { width: 130, kind: 'money', value: ({ total }) => total },
};

const BUILT_IN_COLUMNS = (Object.keys(COLUMN_NAMES) as (keyof typeof COLUMN_NAMES)[]).map(
  (id): Column => ({ id, name: COLUMN_NAMES[id], ...BUILT_IN[id] }),
);

function customColumn(field: CustomField): Column {
  return {
    id: field.id,
    name: field.name,
    width: 130,
    kind: field.type === 'number' ? 'number' : undefined,
    value: ({ mark }) => mark.custom[field.id],
    [field.type === 'choice' ? 'chosen' : 'typed']: field,
  };
}

export function columnsOf(customFields: readonly CustomField[]): Column[] {
  return [...BUILT_IN_COLUMNS, ...customFields.map(customColumn)];
}

/** A cell as people read it. */
export function cellText(column: Column, row: Row, style: NumberStyle): string {
  const value = column.value(row) ?? '';
  if (typeof value === 'string') return value;
  return column.kind === 'money' ? formatMoney(value, style) : formatNumber(Number(value), style);
}
