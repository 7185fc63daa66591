import type { Candidate } from './candidates';
import type { Row } from './rows';
import { SET_LIST_TITLE } from './vocabulary';
import { isProse } from './wording';

/** Headings with no action or dialogue between them. */
interface Run {
  headings: Candidate[];
  title?: Row;
  /** The sentence that ends the run. */
  prose?: Row;
}

function runsOf(candidates: readonly Candidate[], rows: readonly Row[]): Run[] {
  const byIndex = new Map(candidates.map((candidate) => [candidate.index, candidate]));
  const runs: Run[] = [];
  let run: Run = { headings: [] };
  rows.forEach((row, index) => {
    const heading = byIndex.get(index);
    if (heading) run.headings.push(heading);
    else if (row.text.length < 40 && SET_LIST_TITLE.test(row.text) && !isProse(row.text))
      run.title ??= row;
    else if ((run.title || run.headings.length > 0) && isProse(row.text)) {
      runs.push({ ...run, prose: row });
      run = { headings: [] };
    }
  });
  return [...runs, run].filter(({ headings }) => headings.length > 0);
}

/** Drops a list of sets or an index of scenes, whose entries read like headings. */
export function withoutSetLists(
  candidates: readonly Candidate[],
  rows: readonly Row[],
): Candidate[] {
  const listed = runsOf(candidates, rows).flatMap(({ headings, title, prose }, place) => {
    const isOwnPage = ({ row }: Candidate): boolean => row.page !== prose?.page;
    if (title) {
      const entries = headings.filter(
        ({ row }) => row.page > title.page || (row.page === title.page && row.y > title.y),
      );
      return title.page === prose?.page ? entries.slice(0, -1) : entries.filter(isOwnPage);
    }
    // Without a title, a list fills its own pages before the script, and any numbers in it come again.
    const entries = place === 0 && prose ? headings.filter(isOwnPage) : [];
    if (entries.length < 3 || entries.length === candidates.length) return [];
    const later = new Set(candidates.slice(entries.length).map(({ left }) => left));
    return entries.every(({ left }) => !left || later.has(left)) ? entries : [];
  });
  const dropped = new Set(listed);
  return candidates.filter((candidate) => !dropped.has(candidate));
}
