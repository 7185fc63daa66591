import type { PageText } from '@/model/pageText';
import type { DetectedScene, Reading, Suggestion } from '@/model/scene';

import { findCandidates } from './candidates';
import { headingDoubts } from './doubts';
import { measureScenes } from './measure';
import { readNumbers, supplyNumbers } from './numbers';
import { assessReading } from './reading';
import { fieldReader, type Script } from './script';
import { withScriptRanges } from './scriptRanges';
import { withoutSetLists } from './setLists';
import { joinWrapped } from './wrapping';

export interface Detection {
  scenes: DetectedScene[];
  suggestions: Suggestion[];
  reading: Reading;
  pageLabels: string[];
  /** The pages to store, with margin numbers and other furniture marked. */
  pages: PageText[];
}

export function detectScenes(script: Script): Detection {
  const { rows, layout, pageLabels } = script;
  const candidates = withoutSetLists(findCandidates(script), rows);
  const numbered = readNumbers(joinWrapped(candidates, rows, layout), rows);
  const headings = numbered.filter(({ verdict }) => verdict !== 'suggestion');
  const numbers = supplyNumbers(headings.map(({ printed }) => printed));
  const read = fieldReader(
    script,
    headings.map(({ heading }) => heading),
  );

  const scenes = headings.map((found, index) => {
    const { heading, repaired, body, row, printed, numberDoubt } = found;
    const fields = read(repaired ? repaired + heading.slice(body.length) : heading);
    return {
      number: numbers[index],
      numberPrinted: printed !== undefined,
      heading,
      ie: fields.ie,
      location: fields.location,
      timeOfDay: fields.timeOfDay,
      omitted: fields.omitted,
      startPage: row.page,
      startY: row.y,
      doubts: [...(numberDoubt ? [numberDoubt] : []), ...headingDoubts(found, fields, read)],
    };
  });

  return {
    scenes: measureScenes(scenes, script),
    suggestions: numbered
      .filter(({ verdict }) => verdict === 'suggestion')
      .map(({ row }) => ({ startPage: row.page, startY: row.y, text: row.text })),
    reading: assessReading(script, new Set(scenes.map(({ startPage }) => startPage))),
    pageLabels,
    pages: withScriptRanges(script, headings),
  };
}
