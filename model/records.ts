import type { z } from 'zod';

import { annotationSchema } from './annotation';
import { categorySchema, customFieldSchema } from './category';
import { scriptPageSchema } from './pageText';
import { projectSchema } from './project';
import { reviewSchema } from './review';
import { sceneSchema } from './scene';
import { settingsSchema } from './settings';

/** Every kind of stored record, each before the kinds that refer to it. */
const RECORD_SCHEMAS = {
  settings: settingsSchema,
  projects: projectSchema,
  pages: scriptPageSchema,
  reviews: reviewSchema,
  scenes: sceneSchema,
  categories: categorySchema,
  customFields: customFieldSchema,
  annotations: annotationSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

/** From id to the record's new value, or to null to delete it. */
export type RecordChanges<T> = Record<string, T | null>;

/** One edit, which is applied, undone and saved as a whole. */
export type Changes = { [Kind in RecordKind]?: RecordChanges<RecordOf<Kind>> };

/** Throws unless the value is a valid record of the kind. */
export function parseRecord<Kind extends RecordKind>(kind: Kind, value: unknown): RecordOf<Kind> {
  return RECORD_SCHEMAS[kind].parse(value) as RecordOf<Kind>;
}

/** The changes that add or replace these records. */
export function saving<T extends { id: string }>(records: readonly T[]): RecordChanges<T> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** The changes that delete these records. */
export function deleting(records: readonly { id: string }[]): RecordChanges<never> {
  return Object.fromEntries(records.map((record) => [record.id, null]));
}

/** The records that the changes add or replace. */
export function savedIn<T>(changes: RecordChanges<T> = {}): T[] {
  return Object.values(changes).filter((record) => record !== null);
}
