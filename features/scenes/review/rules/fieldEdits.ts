import type { Edit } from '@/features/project/contents';
import { saving } from '@/model/records';
import {
  type Doubt,
  type Scene,
  type SceneFields,
  sceneFieldsSchema,
  speakersIn,
} from '@/model/scene';
import type { HeadingKeyword } from '@/model/settings';
import { nameKey } from '@/utils/text';

import { keywordFinder } from '../../detection/keywords';
import { fieldReader } from '../../detection/script';

export type PlaceAndTime = Pick<SceneFields, 'ie' | 'location' | 'timeOfDay'>;

/** The doubts that setting a field answers. */
const ANSWERS: Partial<Record<keyof SceneFields, Doubt['kind'][]>> = {
  number: ['marginsDisagree', 'numberMissing'],
  heading: ['damagedHeading'],
  timeOfDay: ['unusualTime'],
};

export function settled(scene: Scene, ...kinds: Doubt['kind'][]): Scene {
  return { ...scene, settledDoubts: [...new Set([...scene.settledDoubts, ...kinds])] };
}

/** Sets fields as the user's own, which detecting again leaves alone. */
export function withFields(scene: Scene, fields: Partial<SceneFields>): Scene {
  const changed = sceneFieldsSchema
    .keyof()
    .options.filter((name) => name in fields && fields[name] !== scene[name]);
  const edited = {
    ...scene,
    ...fields,
    editedFields: [...new Set([...scene.editedFields, ...changed])],
  };
  return settled(edited, ...changed.flatMap((name) => ANSWERS[name] ?? []));
}

export function scenesAt(scenes: readonly Scene[], location: string): Scene[] {
  const key = nameKey(location);
  return key ? scenes.filter((scene) => nameKey(scene.location) === key) : [];
}

export function renameLocation(scenes: readonly Scene[], from: string, location: string): Edit {
  return { scenes: saving(scenesAt(scenes, from).map((scene) => withFields(scene, { location }))) };
}

/** Reads a typed heading in the light of the other scenes. Its letter case doesn't count. */
export function parseHeading(
  heading: string,
  scenes: readonly Scene[],
  keywords: readonly HeadingKeyword[],
): PlaceAndTime {
  const known = {
    rows: [],
    cues: speakersIn(scenes).map((name) => ({ name })),
    findKeyword: keywordFinder(keywords),
  };
  const { ie, location, timeOfDay } = fieldReader(
    known,
    scenes.map((scene) => scene.heading),
  )(heading.toUpperCase());
  return { ie, location, timeOfDay };
}

/** "INT · KITCHEN · NIGHT". */
export function describePlace({ ie, location, timeOfDay }: PlaceAndTime): string {
  return [ie, location, timeOfDay].filter(Boolean).join(' · ');
}
