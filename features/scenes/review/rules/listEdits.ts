import type { Edit } from '@/features/project/contents';
import { type Scene, sceneFrom, type ScriptPosition } from '@/model/scene';
import { comparePositions } from '@/model/sceneAssignment';
import { nameKey } from '@/utils/text';

import { splitMargins } from '../../detection/margins';
import { settleRightNumber } from '../../detection/numbering';
import { isSceneNumber, numberBetween } from '../../detection/sceneNumber';
import type { Script } from '../../detection/script';
import { saysOmitted } from '../../detection/vocabulary';
import { isProse } from '../../detection/wording';
import { parseHeading, settled, withFields } from './fieldEdits';
import { isSameLine, rejecting, replacingScenes, type SceneState } from './sceneList';

const EITHER_MARGIN = { left: true, leftInMargin: true, right: true, trailing: false };

/** The heading on the line, and the number printed beside it. */
function readLine(script: Script, at: ScriptPosition): { heading: string; printed?: string } {
  const row = script.rows.find(({ page, y }) => isSameLine({ startPage: page, startY: y }, at));
  if (!row) return { heading: '' };
  const { left, leftInMargin, body, right } = settleRightNumber(
    splitMargins(row, script.layout),
    EITHER_MARGIN,
  );
  // The 3 of "3 HOURS LATER" is no scene number.
  const isNumbered = !left || leftInMargin || left === right || script.findKeyword(body);
  const printed = [left, right].find((number) => number && isSceneNumber(number));
  return isNumbered ? { heading: body, printed } : { heading: row.text };
}

/** Starts a scene at a line, which splits the scene that the line was in. */
export function addScene(state: SceneState, script: Script, at: ScriptPosition): Edit {
  const { scenes, project } = state;
  if (scenes.some((scene) => isSameLine(scene, at))) return {};
  const before = scenes.findLast((scene) => comparePositions(scene, at) < 0);
  const after = scenes[(before?.order ?? -1) + 1];
  const { heading, printed } = readLine(script, at);
  const taken = new Set(scenes.map(({ number }) => nameKey(number)));
  // The rest of the last scene, 12, is 12A. A place tapped on a scan is the next scene.
  const limit = after ?? (heading ? before : undefined);
  // A line of action names no place, so it goes on where its scene was.
  const goesOn = before && isProse(heading) && !script.findKeyword(heading);
  const { ie, location, timeOfDay } = goesOn
    ? before
    : parseHeading(heading, scenes, script.keywords);
  const found = {
    number: printed ?? numberBetween(before?.number, limit?.number, taken),
    numberPrinted: printed !== undefined,
    heading,
    ie,
    location,
    timeOfDay,
    omitted: saysOmitted(heading),
    startPage: at.startPage,
    startY: at.startY,
    eighths: 0,
    speakers: [],
    doubts: [],
  };
  const added: Scene = {
    ...settled(sceneFrom(found, project.id), 'numberMissing'),
    source: 'manual',
  };
  return { scenes: replacingScenes(state, [...scenes, added], script) };
}

/** Deleting a scene and merging it upwards are one thing: its lines go to the scene before. */
export function removeScene(state: SceneState, script: Script, scene: Scene): Edit {
  const others = state.scenes
    .filter(({ id }) => id !== scene.id)
    .map((other) =>
      scene.numberPrinted && other.order === scene.order + 1 ? settled(other, 'numberGap') : other,
    );
  return { scenes: replacingScenes(state, others, script), reviews: rejecting(state, scene) };
}

function replacingOne(state: SceneState, script: Script, scene: Scene): Edit['scenes'] {
  return replacingScenes(
    state,
    state.scenes.map((other) => (other.id === scene.id ? scene : other)),
    script,
  );
}

export function setOmitted(
  state: SceneState,
  script: Script,
  scene: Scene,
  omitted: boolean,
): Edit {
  return { scenes: replacingOne(state, script, withFields(scene, { omitted })) };
}

export function moveScene(
  state: SceneState,
  script: Script,
  scene: Scene,
  to: ScriptPosition,
): Edit {
  if (state.scenes.some((other) => isSameLine(other, to))) return {};
  const moved: Scene = { ...scene, startPage: to.startPage, startY: to.startY, source: 'manual' };
  return { scenes: replacingOne(state, script, moved), reviews: rejecting(state, scene) };
}

/** Where a scene goes when only its page is given: to its heading there, or else the top. */
export function startOnPage(
  { scenes }: SceneState,
  { rows }: Script,
  scene: Scene,
  startPage: number,
): ScriptPosition {
  const isFree = (startY: number): boolean =>
    !scenes.some((other) => isSameLine(other, { startPage, startY }));
  const key = nameKey(scene.heading);
  let startY =
    rows.find(
      ({ page, y, text }) => page === startPage && key && nameKey(text).includes(key) && isFree(y),
    )?.y ?? 0;
  while (!isFree(startY)) startY += 4;
  return { startPage, startY };
}
