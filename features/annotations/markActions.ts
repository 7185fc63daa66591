import { commitDrafts } from '@/components/inputs/useDraft';
import { notify } from '@/components/overlays/notices';
import { notifyWithUndo } from '@/features/project/HistoryButtons';
import type { ProjectStore } from '@/features/project/projectStore';
import { type Annotation, MAX_ELEMENT_TEXT } from '@/model/annotation';
import type { PageText } from '@/model/pageText';
import { deleting, saving } from '@/model/records';
import { speakersIn } from '@/model/scene';
import { ANNOTATION_TYPE_LABELS, type AnnotationType } from '@/model/shape';
import { findById } from '@/utils/collections';
import { countOf } from '@/utils/text';

import { converted } from './rules/conversion';
import { captured, duplicated, fittedToText } from './rules/marks';
import { wordsOfPage } from './rules/words';

export function storedMark(store: ProjectStore, id: string | undefined): Annotation | undefined {
  return id ? findById(store.getState().annotations, id) : undefined;
}

/** The marks as they stand once any typing has been committed. */
function latest(store: ProjectStore, ids: readonly string[]): Annotation[] {
  commitDrafts();
  return ids.flatMap((id) => storedMark(store, id) ?? []);
}

/** Edits marks as one undo step. */
export function editMarks(
  store: ProjectStore,
  label: string,
  ids: readonly string[],
  edit: (mark: Annotation) => Annotation,
): void {
  store.change(label, { annotations: saving(latest(store, ids).map(edit)) });
}

/** Saves a mark with the text that its shape now holds. */
export function saveCaptured(
  store: ProjectStore,
  label: string,
  shaped: Annotation,
  page: PageText,
): void {
  const { mark, isShortened } = captured(
    shaped,
    wordsOfPage(page),
    speakersIn(store.getState().scenes),
  );
  store.change(label, { annotations: saving([mark]) });
  if (isShortened)
    notify(
      `All of it is marked. The element text was shortened to ${countOf(MAX_ELEMENT_TEXT, 'character')}.`,
    );
}

export function convertMarks(
  store: ProjectStore,
  ids: readonly string[],
  type: AnnotationType,
  page: PageText,
): void {
  editMarks(store, `convert to ${ANNOTATION_TYPE_LABELS[type]}`, ids, (mark) =>
    converted(mark, type, page),
  );
}

export function recategorise(
  store: ProjectStore,
  ids: readonly string[],
  categoryId: string,
): void {
  editMarks(store, 'change category', ids, (mark) => ({ ...mark, categoryId }));
}

export function fitToText(store: ProjectStore, id: string, page: PageText): void {
  const [mark] = latest(store, [id]);
  const fitted = mark && fittedToText(mark, wordsOfPage(page));
  if (fitted) saveCaptured(store, 'fit to text', fitted, page);
}

export function duplicateMark(store: ProjectStore, id: string): Annotation | undefined {
  const copies = latest(store, [id]).map(duplicated);
  store.change('duplicate mark', { annotations: saving(copies) });
  notify('Duplicated. This is the copy.');
  return copies[0];
}

export function deleteMarks(store: ProjectStore, ids: readonly string[]): void {
  const what = ids.length === 1 ? 'mark' : countOf(ids.length, 'mark');
  store.change(`delete ${what}`, { annotations: deleting(latest(store, ids)) });
  notifyWithUndo(store, `Deleted ${what}`);
}
