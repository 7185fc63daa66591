import { dequal } from 'dequal/lite';

import {
  type Changes,
  parseRecord,
  type RecordChanges,
  type RecordOf,
  savedIn,
  saving,
} from '@/model/records';
import { comparePositions, sceneOfMark } from '@/model/sceneAssignment';
import { findById, indexById } from '@/utils/collections';

export const CONTENT_KINDS = [
  'reviews',
  'scenes',
  'categories',
  'customFields',
  'annotations',
] as const;
type ContentKind = (typeof CONTENT_KINDS)[number];
type ContentRecord = RecordOf<ContentKind>;

/** What the user edits in a project. Kinds that have an `order` are kept in it. */
export type Contents = { readonly [Kind in ContentKind]: readonly RecordOf<Kind>[] };

export type Edit = Pick<Changes, ContentKind>;

export const NO_CONTENTS: Contents = {
  reviews: [],
  scenes: [],
  categories: [],
  customFields: [],
  annotations: [],
};

function withChanges<T extends ContentRecord>(
  records: readonly T[],
  changes?: RecordChanges<T>,
): readonly T[] {
  if (!changes) return records;
  const pending = new Map(Object.entries(changes));
  const changed: T[] = [];
  for (const record of records) {
    const next = pending.get(record.id);
    if (next !== null) changed.push(next ?? record);
    if (next) pending.delete(record.id);
  }
  for (const added of pending.values()) if (added) changed.push(added);
  const orderOf = (record: T): number => ('order' in record ? record.order : 0);
  return changed[0] && 'order' in changed[0]
    ? changed.sort((a, b) => orderOf(a) - orderOf(b))
    : changed;
}

export function applyEdit(contents: Contents, edit: Edit): Contents {
  return {
    reviews: withChanges(contents.reviews, edit.reviews),
    scenes: withChanges(contents.scenes, edit.scenes),
    categories: withChanges(contents.categories, edit.categories),
    customFields: withChanges(contents.customFields, edit.customFields),
    annotations: withChanges(contents.annotations, edit.annotations),
  };
}

/** Replaces each of an edit's entries. Those that become `undefined` are left out. */
function mapEntries(
  contents: Contents,
  edit: Edit,
  replace: (
    kind: ContentKind,
    before: ContentRecord | null,
    after: ContentRecord | null,
  ) => unknown,
): Edit {
  const kinds = CONTENT_KINDS.flatMap((kind) => {
    const records: readonly ContentRecord[] = contents[kind];
    const asked = Object.entries<ContentRecord | null>(edit[kind] ?? {});
    const find = (id: string): ContentRecord | undefined =>
      asked.length > 1 ? indexById(records).get(id) : findById(records, id);
    const entries = asked
      .map(([id, after]) => [id, replace(kind, find(id) ?? null, after)])
      .filter(([, value]) => value !== undefined);
    return entries.length > 0 ? [[kind, Object.fromEntries(entries)]] : [];
  });
  return Object.fromEntries(kinds);
}

/** The edit that undoes this one. */
export function inverseOf(contents: Contents, edit: Edit): Edit {
  return mapEntries(contents, edit, (_, before) => before);
}

/** The part of an edit that changes something. Throws on an invalid record. */
export function effectOf(contents: Contents, edit: Edit): Edit {
  return mapEntries(contents, edit, (kind, before, after) => {
    const valid = after && before !== after ? parseRecord(kind, after) : after;
    const restamped =
      before && valid && 'updatedAt' in valid ? { ...before, updatedAt: valid.updatedAt } : before;
    return dequal(restamped, valid) ? undefined : valid;
  });
}

/** Adds what follows from an edit: scenes stay in script order, and every mark in its scene. */
export function withConsequences(contents: Contents, edit: Edit): Edit {
  const scenes = edit.scenes
    ? [...withChanges(contents.scenes, edit.scenes)]
        .sort(comparePositions)
        .map((scene, order) => (scene.order === order ? scene : { ...scene, order }))
    : contents.scenes;
  const marks = edit.scenes
    ? withChanges(contents.annotations, edit.annotations)
    : savedIn(edit.annotations);
  const reassigned = marks.flatMap((mark) => {
    const sceneId = sceneOfMark(scenes, mark)?.id ?? null;
    return sceneId === mark.sceneId ? [] : { ...mark, sceneId };
  });
  return {
    ...edit,
    scenes: edit.scenes && { ...edit.scenes, ...saving(scenes) },
    annotations: { ...edit.annotations, ...saving(reassigned) },
  };
}

/** One edit with the effect of both, the later winning. */
export function mergeEdits(earlier: Edit, later: Edit): Edit {
  const kinds = CONTENT_KINDS.filter((kind) => earlier[kind] ?? later[kind]);
  return Object.fromEntries(kinds.map((kind) => [kind, { ...earlier[kind], ...later[kind] }]));
}
