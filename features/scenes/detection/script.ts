import type { PageText } from '@/model/pageText';
import type { HeadingKeyword } from '@/model/settings';

import { type HeadingFields, readFields, type ScriptKnowledge, segmentsOf } from './fields';
import { type Story, stripFurniture } from './furniture';
import { type KeywordFinder, keywordFinder } from './keywords';
import { type Layout, learnLayout } from './layout';
import { type Cue, findCues } from './speakers';
import { wordsOf } from './wording';

/** What is known of a script before any scene is: the ground for detection and for Review's edits. */
export interface Script extends Story {
  pages: readonly PageText[];
  keywords: readonly HeadingKeyword[];
  findKeyword: KeywordFinder;
  layout: Layout;
  cues: Cue[];
}

type ScriptWording = Pick<Script, 'rows' | 'findKeyword'> & { cues: readonly Pick<Cue, 'name'>[] };

/** How many times a writer must do a thing for it to count as their habit. */
const HABIT = 8;

export function studyScript(
  pages: readonly PageText[],
  keywords: readonly HeadingKeyword[],
): Script {
  const findKeyword = keywordFinder(keywords);
  const story = stripFurniture(
    pages,
    (text) => findKeyword(text.replace(/^\S*\d\S* /, '')) !== undefined,
  );
  const layout = learnLayout(story.rows);
  return { ...story, pages, keywords, findKeyword, layout, cues: findCues(story.rows, layout) };
}

function knowledgeOf(
  { rows, cues, findKeyword }: ScriptWording,
  headings: readonly string[],
): ScriptKnowledge {
  let named: string[] | undefined;
  let prose: string | undefined;
  // Few headings need this, so it is gathered at the first one that does.
  return (words) => {
    named ??= [
      ...new Set([
        ...cues.map(({ name }) => name),
        ...headings.flatMap((heading) =>
          segmentsOf(findKeyword(heading)?.rest ?? '')
            .slice(0, -1)
            .map((segment) => segment.words.join(' ')),
        ),
      ]),
    ];
    const phrase = ` ${words.join(' ')} `;
    if (named.some((name) => phrase.includes(` ${name} `))) return true;
    prose ??= rows
      .flatMap(({ text }) => (/[a-z]{3}/.test(text) && !findKeyword(text) ? text : []))
      .join(' ');
    return new RegExp(`\\b${wordsOf(phrase).at(-1)}\\b`, 'i').test(prose);
  };
}

/** Reads headings' fields in the light of the whole script and its other headings. */
export function fieldReader(
  script: ScriptWording,
  headings: readonly string[],
): (heading: string) => HeadingFields {
  const { findKeyword } = script;
  const knows = knowledgeOf(script, headings);
  let untimed: number | undefined;
  // A writer who often ends a heading with its subject is taken to be doing so again.
  function endsWithSubjects(): boolean {
    untimed ??= headings
      .map((heading) => readFields(heading, findKeyword, knows))
      .filter(({ location, timeOfDay }) => !timeOfDay && /\s[-–—]/.test(location)).length;
    return untimed >= HABIT;
  }
  return (heading) =>
    readFields(heading, findKeyword, (words) => knows(words) || endsWithSubjects());
}
