import { dequal } from 'dequal/lite';

import type { Edit } from '@/features/project/contents';
import type { ProjectState } from '@/features/project/projectStore';
import { deleting, saving } from '@/model/records';
import type { Scene, ScriptPosition } from '@/model/scene';
import { comparePositions } from '@/model/sceneAssignment';
import { indexById } from '@/utils/collections';

import { measureScenes } from '../../detection/measure';
import { supplyNumbers } from '../../detection/numbers';
import type { Script } from '../../detection/script';

export type SceneState = Pick<ProjectState, 'project' | 'scenes' | 'reviews'>;

export function isSameLine(a: ScriptPosition, b: ScriptPosition): boolean {
  return a.startPage === b.startPage && Math.abs(a.startY - b.startY) < 4;
}

/**
 * A script with no printed numbers is counted anew after each change, until its scenes are first
 * confirmed. From then on others may go by the numbers, and only a scene without one is given one.
 */
function withNumbers(scenes: Scene[], isConfirmed: boolean): Scene[] {
  const recounts = !isConfirmed && !scenes.some(({ numberPrinted }) => numberPrinted);
  const isFixed = ({ number, editedFields }: Scene): boolean =>
    number !== '' && (!recounts || editedFields.includes('number'));
  const numbers = supplyNumbers(scenes.map((scene) => (isFixed(scene) ? scene.number : undefined)));
  return scenes.map((scene, index) => ({ ...scene, number: numbers[index] }));
}

/** The edit that makes these the project's scenes, with their numbers, lengths and speakers up to date. */
export function replacingScenes(
  state: SceneState,
  scenes: readonly Scene[],
  script: Script,
): Edit['scenes'] {
  const ordered = withNumbers([...scenes].sort(comparePositions), state.project.scenesConfirmed);
  const measured = measureScenes(ordered, script);
  return {
    ...deleting(state.scenes.filter(({ id }) => !indexById(measured).has(id))),
    ...saving(measured.filter((scene) => !dequal(scene, indexById(state.scenes).get(scene.id)))),
  };
}

/** Records that a line starts no scene, so that detecting again leaves it alone. */
export function rejecting(
  { reviews }: SceneState,
  { startPage, startY }: ScriptPosition,
): Edit['reviews'] {
  return saving(
    reviews.map((review) => ({
      ...review,
      rejectedLines: [...review.rejectedLines, { startPage, startY }],
    })),
  );
}
