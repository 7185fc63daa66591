import type { Script } from '@/features/scenes/detection/script';
import type { Scene } from '@/model/scene';
import { sceneAt } from '@/model/sceneAssignment';
import { groupBy } from '@/utils/collections';
import { nameKey } from '@/utils/text';

export type Presence = 'Speaks' | 'Named in the action';

/** For each name's key, the scenes that it appears in. */
export type Appearances = Map<string, Map<Scene, Presence>>;

/** Dialogue is set further in than this. */
const ACTION_INDENT = 30;
const ARTICLE = /^(THE|A|AN)$/;

/** Words as written, with a possessive ending as a word of its own. */
const tokensOf = (text: string): string[] =>
  text.replace(/’/g, "'").match(/[\p{L}\p{M}\p{N}]+|'[sS]\b/gu) ?? [];

/** The scene's lines of action. Its heading is left out: MAYA'S HOUSE doesn't put Maya in it. */
function actionByScene({ rows, layout }: Script, scenes: readonly Scene[]): [Scene, string][] {
  const action = rows.filter(({ page, x }) => x < layout.actionLeft(page) + ACTION_INDENT);
  return [...groupBy(action, ({ page, y }) => sceneAt(scenes, page, y))].flatMap(
    ([scene, lines]) => {
      if (!scene) return [];
      const body = lines.filter(
        ({ page, y, text }, index) =>
          !(
            page === scene.startPage &&
            (y === scene.startY || (index < 3 && scene.heading.endsWith(text)))
          ),
      );
      return [[scene, body.map(({ text }) => text).join(' ')]];
    },
  );
}

/** Where each of the names speaks or is named. The longest name wins, so MAYA'S MOTHER is not MAYA. */
export function findAppearances(
  script: Script,
  scenes: readonly Scene[],
  names: readonly string[],
): Appearances {
  const appearances: Appearances = new Map(names.map((name) => [nameKey(name), new Map()]));
  const spelled = [...appearances.keys()].map((key) => ({ key, words: tokensOf(key) }));
  const byFirstWord = groupBy(
    spelled.sort((a, b) => b.words.length - a.words.length),
    ({ words }) => words[0],
  );

  for (const [scene, action] of actionByScene(script, scenes)) {
    const written = tokensOf(action.normalize('NFKC'));
    const words = written.map((word) => word.toUpperCase());
    for (let at = 0; at < words.length; at++) {
      const name = byFirstWord
        .get(words[at])
        ?.find((candidate) => candidate.words.every((word, index) => words[at + index] === word));
      // "Will" and "the nurse" are people, where "will" and "to nurse" are not.
      if (
        !name ||
        (name.words.length === 1 &&
          /^\p{Ll}/u.test(written[at]) &&
          !ARTICLE.test(words[at - 1] ?? ''))
      )
        continue;
      appearances.get(name.key)?.set(scene, 'Named in the action');
      at += name.words.length - 1;
    }
  }
  for (const scene of scenes) {
    for (const speaker of scene.speakers) appearances.get(nameKey(speaker))?.set(scene, 'Speaks');
  }
  return appearances;
}
