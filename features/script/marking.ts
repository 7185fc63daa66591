import { createStore, type StoreApi } from 'zustand/vanilla';

import { commitDrafts } from '@/components/inputs/useDraft';
import { saveCaptured, storedMark } from '@/features/annotations/markActions';
import { type MarkPlace, newMark } from '@/features/annotations/rules/marks';
import { markAt } from '@/features/annotations/rules/markSearch';
import { selectionOf, wordAt } from '@/features/annotations/rules/selection';
import { KIND_OF } from '@/features/annotations/rules/shapes';
import { wordsOfPage } from '@/features/annotations/rules/words';
import type { PageHandlers, PageTouch } from '@/features/page/rules/pageGestures';
import type { ProjectStore } from '@/features/project/projectStore';
import type { Annotation } from '@/model/annotation';
import { centreOf, isWithin, type Point } from '@/model/geometry';
import type { PageText } from '@/model/pageText';
import { saving } from '@/model/records';
import type { Tool } from '@/model/settings';

import { addLabel, type Drag, gripDrag, noteCentredOn, strokeDrag, toolDrag } from './rules/drags';

/** What outlasts a touch without being part of the project. Only the draft's own view follows it. */
export type Sketch = StoreApi<{
  /** The mark as the moving finger has it. */
  draft?: Annotation;
  lastInk?: { id: string; time: number };
}>;

export const createSketch = (): Sketch => createStore(() => ({}));

export interface Desk {
  store: ProjectStore;
  sketch: Sketch;
  page: PageText;
  tool: Tool;
  categoryId: string;
  penOnly: boolean;
  selectedId?: string;
  select(mark?: Annotation): void;
  turnBy(step: 1 | -1): void;
}

/** A stroke this soon after the last, and this many page points from its ink, joins it. */
const JOIN = { ms: 1200, reach: 40 };
/** In screen points: a tap this close is on a mark or word, and one within `near` is meant for a mark. */
const AIM = { on: 2, word: 6, near: 16 };

/** Gives each touch to a handle, then the selected mark, then the tool. */
export function markingHandlers(desk: Desk): PageHandlers {
  const { store, sketch, page, tool, categoryId, penOnly, selectedId, select } = desk;
  const sheet = { x: 0, y: 0, w: page.width, h: page.height };

  /** Where and what this touch would mark, if it marks at all. */
  function placeFor({ point, isFinger }: PageTouch): MarkPlace | undefined {
    if (tool === 'select' || (penOnly && isFinger) || !isWithin(sheet, point)) return undefined;
    return { projectId: store.getState().project.id, categoryId, page: page.page, type: tool };
  }

  function joiningDrag(touch: PageTouch): Drag | undefined {
    const { lastInk } = sketch.getState();
    if (!lastInk || Date.now() - lastInk.time > JOIN.ms || placeFor(touch)?.type !== 'freehand')
      return undefined;
    const ink = storedMark(store, lastInk.id);
    const isSameHand =
      ink?.type === 'freehand' && ink.page === page.page && ink.categoryId === categoryId;
    return isSameHand && isWithin(ink.rects[0], touch.point, JOIN.reach)
      ? strokeDrag(ink, page, touch.scale)
      : undefined;
  }

  function commit(label: string, mark: Annotation, captures: boolean = true): void {
    if (captures) saveCaptured(store, label, mark, page);
    else store.change(label, { annotations: saving([mark]) });
    if (mark.id === selectedId) return;
    if (mark.type === 'freehand') sketch.setState({ lastInk: { id: mark.id, time: Date.now() } });
    select(mark.type === 'textNote' ? mark : undefined);
  }

  function finish(drag: Drag, path: Point[]): void {
    const mark = drag.markAfter(path);
    if (mark) commit(drag.label, mark, drag.captures);
    sketch.setState({ draft: undefined });
  }

  function tap(touch: PageTouch): Annotation | undefined {
    const { point, scale } = touch;
    const place = placeFor(touch);
    const marks = store.getState().annotations.filter((mark) => mark.page === page.page);
    const word =
      place && KIND_OF[place.type] === 'text'
        ? wordAt(wordsOfPage(page), point, AIM.word / scale)
        : undefined;
    // A tap that finds a word is judged where it lands on that word, so the line beside a mark can be marked.
    const hit = word
      ? (markAt(marks, point, 0, selectedId) ?? markAt(marks, centreOf(word), 0, selectedId))
      : (markAt(marks, point, AIM.on / scale, selectedId) ??
        markAt(marks, point, (tool === 'textNote' ? AIM.word : AIM.near) / scale, selectedId));
    if (!hit && place && word) commit(addLabel(place), newMark(place, selectionOf([word])));
    else if (!hit && place?.type === 'textNote')
      commit(addLabel(place), newMark(place, noteCentredOn(point, page)));
    else select(hit);
    return hit;
  }

  return {
    onDrag(touch) {
      commitDrafts();
      const selected = storedMark(store, selectedId);
      const place = placeFor(touch);
      const drag =
        (selected && gripDrag(selected, page, touch)) ??
        joiningDrag(touch) ??
        (place && toolDrag(place, page, touch.scale));
      if (!drag) return undefined;
      const path = [touch.point];
      return {
        move(point) {
          path.push(point);
          sketch.setState({ draft: drag.markAfter(path) });
        },
        end: () => finish(drag, path),
        cancel: () => sketch.setState({ draft: undefined }),
      };
    },
    onTap(touch) {
      const dot = joiningDrag(touch);
      if (dot) finish(dot, [touch.point]);
      return Boolean(dot ?? tap(touch) ?? placeFor(touch));
    },
    onSwipe: tool === 'select' || penOnly ? desk.turnBy : undefined,
  };
}
