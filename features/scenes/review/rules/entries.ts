import type { Doubt, Scene, Suggestion } from '@/model/scene';
import { comparePositions } from '@/model/sceneAssignment';
import { countOf, nameKey } from '@/utils/text';

import { sequenceDoubts } from '../../detection/doubts';
import { isSameLine, type SceneState } from './sceneList';

export interface SceneEntry {
  scene: Scene;
  /** Those that the user has yet to answer. */
  doubts: Doubt[];
}

/** One row of Scene Review. */
export type Entry = SceneEntry | { suggestion: Suggestion };

export const placeOf = (entry: Entry): Scene | Suggestion =>
  'scene' in entry ? entry.scene : entry.suggestion;

export const needsCheck = (entry: Entry): boolean => !('scene' in entry) || entry.doubts.length > 0;

/** The scenes, with the lines that may be missed headings in their places. */
export function entriesOf({ scenes, reviews }: Omit<SceneState, 'project'>): Entry[] {
  const inSequence = sequenceDoubts(scenes);
  const listed: Entry[] = scenes.map((scene, index) => ({
    scene,
    doubts: scene.doubts
      .concat(inSequence[index] ?? [])
      .filter(({ kind }) => !scene.settledDoubts.includes(kind)),
  }));
  for (const { suggestions, rejectedLines } of reviews) {
    const answered = [...scenes, ...rejectedLines];
    for (const suggestion of suggestions) {
      if (!answered.some((line) => isSameLine(line, suggestion))) listed.push({ suggestion });
    }
  }
  return listed.sort((a, b) => comparePositions(placeOf(a), placeOf(b)));
}

/** Every word typed must occur in the scene's number, heading, fields or speakers. */
export function searchEntries(entries: Entry[], typed: string): Entry[] {
  const words = nameKey(typed).split(' ').filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const place = placeOf(entry);
    const parts =
      'id' in place
        ? [
            place.number,
            place.heading,
            place.ie,
            place.location,
            place.timeOfDay,
            ...place.speakers,
          ]
        : [place.text];
    const text = nameKey(parts.join(' '));
    return words.every((word) => text.includes(word));
  });
}

/** "192 scenes · 3 omitted · 2 to check". */
export function summaryOf(entries: readonly Entry[]): string {
  const scenes = entries.flatMap((entry) => ('scene' in entry ? entry.scene : []));
  const omitted = scenes.filter((scene) => scene.omitted).length;
  return `${countOf(scenes.length, 'scene')} · ${omitted} omitted · ${entries.filter(needsCheck).length} to check`;
}
