import { z } from 'zod';

import { newId } from '@/utils/newId';
import { oncePer } from '@/utils/oncePer';

import type { Rect } from './geometry';

export const INTERIOR_EXTERIOR = ['INT', 'EXT', 'INT/EXT'] as const;

/** A place in the script: the 1-based PDF page, and the top of a line on it. */
export const scriptPositionSchema = z.object({ startPage: z.int().positive(), startY: z.number() });
export type ScriptPosition = z.infer<typeof scriptPositionSchema>;

/** What a heading says, and so what the user can type in Scene Review. */
export const sceneFieldsSchema = z.object({
  /** Text and never a key: real scripts repeat numbers, and A12 comes before 12. */
  number: z.string(),
  heading: z.string(),
  ie: z.enum([...INTERIOR_EXTERIOR, '']),
  location: z.string(),
  timeOfDay: z.string(),
  omitted: z.boolean(),
});
export type SceneFields = z.infer<typeof sceneFieldsSchema>;

/** A reason for the user to look at a scene, in plain words. */
const doubtSchema = z.object({
  kind: z.enum([
    'numberGap',
    'numberRepeat',
    'numberOrder',
    'numberMissing',
    'marginsDisagree',
    'unusualTime',
    'damagedHeading',
    'maybeNotScene',
  ]),
  reason: z.string(),
  /** The one-tap fix: new values for some fields. */
  fix: z.object({ label: z.string(), fields: sceneFieldsSchema.partial() }).optional(),
});
export type Doubt = z.infer<typeof doubtSchema>;

/** A scene as detection finds it. */
const detectedSceneSchema = z.object({
  ...sceneFieldsSchema.shape,
  ...scriptPositionSchema.shape,
  /** False when the app supplied the number. */
  numberPrinted: z.boolean(),
  /** Length in eighths of a page. */
  eighths: z.int().nonnegative(),
  speakers: z.array(z.string()),
  /** What the page left in doubt. Doubts about the run of numbers are worked out from the list. */
  doubts: z.array(doubtSchema),
});
export type DetectedScene = z.infer<typeof detectedSceneSchema>;

export const sceneSchema = detectedSceneSchema.extend({
  id: z.string(),
  projectId: z.string(),
  order: z.int().nonnegative(),
  source: z.enum(['detected', 'manual']),
  /** The fields that the user has set, which detecting again leaves alone. */
  editedFields: z.array(sceneFieldsSchema.keyof()),
  /** The doubts that the user has fixed or answered with "Looks right". */
  settledDoubts: z.array(doubtSchema.shape.kind),
});
export type Scene = z.infer<typeof sceneSchema>;

/** A new record. The change function gives it its order. */
export function sceneFrom(detected: DetectedScene, projectId: string): Scene {
  return {
    ...detected,
    id: newId(),
    projectId,
    order: 0,
    source: 'detected',
    editedFields: [],
    settledDoubts: [],
  };
}

/** A line that may be a heading that detection missed. */
export const suggestionSchema = scriptPositionSchema.extend({ text: z.string() });
export type Suggestion = z.infer<typeof suggestionSchema>;

/** How much of the file's text could be read. */
export const readingSchema = z.object({
  outcome: z.enum(['complete', 'noText', 'garbled', 'partlyScanned', 'noHeadings']),
  /** The pages that gave no usable text. */
  unreadPages: z.array(z.int()),
});
export type Reading = z.infer<typeof readingSchema>;

export function headingOf({ heading }: Pick<SceneFields, 'heading'>): string {
  return heading || 'Untitled scene';
}

/** "12 INT. KITCHEN - NIGHT". */
export function sceneTitle(scene: Pick<SceneFields, 'number' | 'heading'>): string {
  return `${scene.number} ${headingOf(scene)}`;
}

/** Everyone who speaks, in order of first appearance. */
export const speakersIn: (scenes: readonly Scene[]) => string[] = oncePer((scenes) => [
  ...new Set(scenes.flatMap(({ speakers }) => speakers)),
]);

/** The start of a heading at the usual margin: enough to bring it into view. */
export function headingRect({ startY }: ScriptPosition): Rect {
  return { x: 108, y: startY, w: 12, h: 12 };
}
