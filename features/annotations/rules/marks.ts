import { dequal } from 'dequal/lite';

import { speakerName } from '@/features/scenes/detection/speakers';
import { type Annotation, BLANK_DETAILS, MAX_ELEMENT_TEXT } from '@/model/annotation';
import { boundsOf, type Rect } from '@/model/geometry';
import type { Geometry } from '@/model/shape';
import { newId } from '@/utils/newId';

import { wordsCircled } from './ink';
import { selectionOf, wordsBeneath, wordsInside } from './selection';
import { KIND_OF, mapped } from './shapes';
import { textOf, type Word } from './words';

export type MarkPlace = Pick<Annotation, 'projectId' | 'categoryId' | 'page' | 'type'>;

function newIdentity(): Pick<Annotation, 'id' | 'createdAt' | 'updatedAt'> {
  const now = new Date().toISOString();
  return { id: newId(), createdAt: now, updatedAt: now };
}

/** The change function gives it its scene. */
export function newMark(place: MarkPlace, shape: Geometry): Annotation {
  const original = { ...shape, kind: KIND_OF[place.type] };
  return {
    ...BLANK_DETAILS,
    ...newIdentity(),
    ...place,
    ...shape,
    original,
    sceneId: null,
    textEdited: false,
  };
}

export function duplicated(mark: Annotation): Annotation {
  return { ...mark, ...newIdentity() };
}

/** Gives the mark a new shape, which is also its original from now on. */
export function redrawn(mark: Annotation, shape: Geometry): Annotation {
  return { ...mark, ...shape, original: { ...shape, kind: KIND_OF[mark.type] } };
}

/** Moves or resizes the mark to new bounds, and carries its original along. */
export function reframed(mark: Annotation, to: Rect): Annotation {
  const from = boundsOf(mark.rects);
  const shape = mapped(mark, from, to);
  if (KIND_OF[mark.type] === mark.original.kind) return redrawn(mark, shape);
  return { ...mark, ...shape, original: { ...mark.original, ...mapped(mark.original, from, to) } };
}

/** The text mark as a selection of the words beneath it, if that is not what it already is. */
export function fittedToText(mark: Annotation, words: readonly Word[]): Annotation | undefined {
  const beneath = KIND_OF[mark.type] === 'text' ? wordsBeneath(words, mark.rects) : [];
  const fitted = beneath.length > 0 ? redrawn(mark, selectionOf(beneath)) : mark;
  return dequal(fitted, mark) ? undefined : fitted;
}

export interface Capture {
  mark: Annotation;
  isShortened: boolean;
}

/** Takes the element text from the page, unless the user has edited it. A speaker's name fills Character. */
export function captured(
  mark: Annotation,
  words: readonly Word[],
  speakers: readonly string[],
): Capture {
  if (mark.textEdited || mark.type === 'textNote') return { mark, isShortened: false };
  const whole = textOf(mark.inkPaths ? wordsCircled(words, mark) : wordsInside(words, mark.rects));
  const isShortened = whole.length > MAX_ELEMENT_TEXT;
  const text = isShortened
    ? `${whole.slice(0, MAX_ELEMENT_TEXT).replace(/ \S*$|.$/u, '')}…`
    : whole;
  const bare = (name: string): string => name.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, '');
  const name = bare(speakerName(text));
  const speaker =
    speakers.find((known) => bare(known) === name) ??
    speakers.find((known) => `${known}'S` === name);
  return { mark: { ...mark, text, character: mark.character || (speaker ?? '') }, isShortened };
}
