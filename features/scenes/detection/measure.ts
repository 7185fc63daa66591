import { clamp } from '@/model/geometry';
import type { DetectedScene, ScriptPosition } from '@/model/scene';
import { sceneAt } from '@/model/sceneAssignment';
import { groupBy } from '@/utils/collections';

import type { Script } from './script';

type Measures = Pick<DetectedScene, 'eighths' | 'speakers'>;

/** An inch of an eleven-inch page, at the top and at the bottom. */
const MARGIN = 1 / 11;

/** How many pages into the script a point is. */
function depth({ pages }: Script, page: number, y: number): number {
  const height = pages[page - 1]?.height ?? 792;
  return page + clamp((y / height - MARGIN) / (1 - 2 * MARGIN), 0, 1);
}

function endOf(script: Script): number {
  const last = script.rows.at(-1);
  const lastPicture = script.pages.findLast(({ hasPicture }) => hasPicture)?.page ?? 0;
  return last && last.page >= lastPicture
    ? depth(script, last.page, last.baseline)
    : script.pages.length + 1;
}

/** Gives each scene, in script order, its length and its speakers. */
export function measureScenes<T extends ScriptPosition & { omitted: boolean }>(
  scenes: readonly T[],
  script: Script,
): (T & Measures)[] {
  const cuesByScene = groupBy(script.cues, ({ page, y }) => sceneAt(scenes, page, y));
  const starts = [
    ...scenes.map(({ startPage, startY }) => depth(script, startPage, startY)),
    endOf(script),
  ];
  return scenes.map((scene, index) => ({
    ...scene,
    eighths: scene.omitted ? 0 : Math.max(1, Math.round(8 * (starts[index + 1] - starts[index]))),
    speakers: [...new Set(cuesByScene.get(scene)?.map(({ name }) => name))],
  }));
}

/** As a schedule writes it: `4/8`, `1`, `1 4/8`. */
export function formatEighths(eighths: number): string {
  const [whole, rest] = [Math.floor(eighths / 8), eighths % 8];
  return [whole || '', rest ? `${rest}/8` : ''].join(' ').trim() || '0';
}
