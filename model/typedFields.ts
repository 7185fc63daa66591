import { nameKey } from '@/utils/text';

import { type Annotation, annotationDetailsSchema, BLANK_DETAILS } from './annotation';
import type { CustomField } from './category';
import { formatNumber, type NumberStyle, parseNumber } from './numberText';
import { accepted, checked, type Parsed, rejected } from './parsed';

const NUMBER_DETAILS = ['qty', 'unitCost', 'days', 'complexity'] as const;
type TypedDetail = 'text' | 'note' | 'character' | 'vendor' | (typeof NUMBER_DETAILS)[number];

/** A field of a mark that the user types into, in the sheet or in a Table cell. */
export type TypedField = TypedDetail | CustomField;

/** A field of a mark that the user chooses from a list. */
export type ChosenField = 'category' | 'vfxType' | CustomField;

export function isNumberField(field: TypedField): boolean {
  return typeof field === 'string'
    ? NUMBER_DETAILS.some((name) => name === field)
    : field.type === 'number';
}

/** The field's value as the text to edit. */
export function fieldText(mark: Annotation, field: TypedField, style: NumberStyle): string {
  const value = typeof field === 'string' ? mark[field] : mark.custom[field.id];
  return typeof value === 'number' ? formatNumber(value, style) : (value ?? '');
}

/** An emptied field goes back to its default. */
function readDetail(field: TypedDetail, typed: string, style: NumberStyle): Parsed<unknown> {
  if (!typed) return accepted(BLANK_DETAILS[field]);
  const read = isNumberField(field) ? parseNumber(typed, style) : accepted(typed);
  return read.ok ? checked<unknown>(annotationDetailsSchema.shape[field], read.value) : read;
}

function readCustom(
  field: CustomField,
  typed: string,
  style: NumberStyle,
): Parsed<string | number> {
  if (!typed || field.type === 'text') return accepted(typed);
  if (field.type === 'number') return parseNumber(typed, style);
  const choice = field.choices.find((name) => nameKey(name) === nameKey(typed));
  return choice ? accepted(choice) : rejected(`Choose one of: ${field.choices.join(', ')}.`);
}

/** The mark with the typed text as the field's value, or the reason that the text is rejected. */
export function withTypedField(
  mark: Annotation,
  field: TypedField,
  typed: string,
  style: NumberStyle,
): Parsed<Annotation> {
  if (typeof field === 'string') {
    const read = readDetail(field, typed.trim(), style);
    if (!read.ok) return read;
    const textEdited = mark.textEdited || (field === 'text' && read.value !== mark.text);
    return accepted({ ...mark, [field]: read.value, textEdited });
  }
  const read = readCustom(field, typed.trim(), style);
  return read.ok ? accepted(withCustomValue(mark, field, read.value)) : read;
}

/** An empty value clears the field. */
export function withCustomValue(
  mark: Annotation,
  field: CustomField,
  value: string | number,
): Annotation {
  const custom = { ...mark.custom, [field.id]: value };
  if (value === '') delete custom[field.id];
  return { ...mark, custom };
}
