import { findCandidates } from '@/features/scenes/detection/candidates';
import { sequenceDoubts } from '@/features/scenes/detection/doubts';
import { readFields } from '@/features/scenes/detection/fields';
import { stripFurniture } from '@/features/scenes/detection/furniture';
import { keywordFinder } from '@/features/scenes/detection/keywords';
import { learnLayout } from '@/features/scenes/detection/layout';
import { splitMargins } from '@/features/scenes/detection/margins';
import { formatEighths, measureScenes } from '@/features/scenes/detection/measure';
import { readNumbers, supplyNumbers } from '@/features/scenes/detection/numbers';
import { assessReading } from '@/features/scenes/detection/reading';
import { rowOf, rowsOf } from '@/features/scenes/detection/rows';
import { findCues } from '@/features/scenes/detection/speakers';

import { KEYWORDS, line, pageOf, pagesOf, study } from '../../support/scripts';

const ACTION = 'The tide comes in over the flats and lifts every boat.';
const findKeyword = keywordFinder(KEYWORDS);

test('furniture: headers, footers, stars and CONTINUED go, and page labels are read', () => {
  const pages = ['44', '44A', '45'].map((label, index) =>
    pageOf(
      [
        line('Blue revision 3/4/27', 108, 36),
        line(`${label}.`, 510, 36),
        line('12', 60, 60),
        line('CONTINUED: (2)', 108, 60),
        line('12', 540, 60),
        line(`Action ${label}`, 108, 96),
        line('*', 570, 96),
        line('(CONTINUED)', 430, 720),
        line('Property of the studio', 200, 760),
      ],
      index + 1,
    ),
  );
  const { rows, pageLabels } = stripFurniture(pages, (text) => Boolean(findKeyword(text)));
  expect(rows.map(({ text }) => text)).toEqual(['Action 44', 'Action 44A', 'Action 45']);
  expect(pageLabels).toEqual(['44', '44A', '45']);
});

test("layout: margins and line spacing are the document's own, page by page", () => {
  const rowsAt = (x, page, count) =>
    rowsOf(
      pageOf(
        Array.from({ length: count }, (_, index) => line(ACTION, x, 72 + 15 * index)),
        page,
      ),
    );
  const rows = [...rowsAt(72, 1, 6), ...rowsAt(130, 2, 3)];
  const { actionLeft, isNextLine } = learnLayout(rows);
  expect([1, 2, 3].map(actionLeft)).toEqual([72, 130, 72]);
  expect([isNextLine(rows[0], rows[1]), isNextLine(rows[0], rows[2])]).toEqual([true, false]);
});

test.each(['12A', 'A12', '2.7', '8bis', '12pt', '179I pt', '33-34'])(
  'margins: %s is a scene number',
  (number) => {
    const row = rowOf(1, [
      line(number, 40, 72),
      line('EXT. HIGHWAY 61', 108, 72),
      line(number, 540, 72),
    ]);
    expect(splitMargins(row, learnLayout([]))).toMatchObject({
      left: number,
      body: 'EXT. HIGHWAY 61',
      right: number,
    });
  },
);

test('candidates: dialogue, signs and action that begin like a keyword are not scenes', () => {
  const source = `# INT. HALL - DAY

Interior light spills out. A sign over the door reads:

EST. 1892

@CLERK
EXT. 204, PLEASE.

INTERCUT WITH THE YARD

# FLASHBACK - EXT YARD - DAY

ROOFTOP - NIGHT`;
  expect(findCandidates(study(source)).map(({ body, verdict }) => `${verdict}: ${body}`)).toEqual([
    'scene: INT. HALL - DAY',
    'scene: FLASHBACK - EXT YARD - DAY',
    'suggestion: ROOFTOP - NIGHT',
  ]);
});

test('numbers: both margins and the sequence mend what OCR damaged', () => {
  const margins = [
    ['9', '9'],
    ['lO', '1O'],
    ['11', '71'],
    [undefined, 'l2'],
    ['13', '13'],
  ];
  const read = readNumbers(
    margins.map(([left, right], index) => ({
      left,
      right,
      index,
      row: { page: 1 },
      body: `SET ${index}`,
      verdict: 'scene',
    })),
    [],
  );
  expect(read.map(({ printed }) => printed)).toEqual(['9', '10', '11', '12', '13']);
  expect(read[2].numberDoubt.reason).toBe('The left margin says 11 and the right margin says 71.');
});

test.each([
  ['_ _ _', '1 2 3'],
  ['_ 1 _ _ 2 _', 'A1 1 1A 1B 2 3'],
  ['4 _ 6 _ 6A', '4 5 6 6B 6A'],
])('numbers: %s is supplied as %s', (printed, numbers) => {
  expect(
    supplyNumbers(printed.split(' ').map((number) => (number === '_' ? undefined : number))).join(
      ' ',
    ),
  ).toBe(numbers);
});

test.each([
  ['INT. HOUSE - KITCHEN', 'INT|HOUSE - KITCHEN|'],
  ['INT. HOUSE - NIGHT - FLASHBACK', 'INT|HOUSE|NIGHT'],
  ['EXT. DECK - THIRD WATCH', 'EXT|DECK|THIRD WATCH'],
  ['EST. CITY -- DAWN', 'EXT|CITY|DAWN'],
  ['E/I CAR — MOMENTS LATER', 'INT/EXT|CAR|MOMENTS LATER'],
  ['EXT./INT. ST. MARY’S. NAVE. DAY.', 'INT/EXT|ST. MARY’S. NAVE|DAY'],
  ['INT BARN LATE NIGHT', 'INT|BARN|LATE NIGHT'],
  ['INT. NIGHT CLUB', 'INT|NIGHT CLUB|'],
  ['EXT. HIGHWAY 61 - 1974 - DAY', 'EXT|HIGHWAY 61|DAY'],
  ['INT. CAB - MAYA', 'INT|CAB - MAYA|'],
  ['EXT. DRIVE-IN - WIDE SHOT', 'EXT|DRIVE-IN - WIDE SHOT|'],
  ['EXT. DAY. THE BEACH.', 'EXT|THE BEACH|DAY'],
  ['INT. HALL (LATE NIGHT)', 'INT|HALL|LATE NIGHT'],
  ['INT. HALL • N3', 'INT|HALL|N3'],
  ['MONTAGE', '|MONTAGE|'],
])('fields: %s', (heading, fields) => {
  const { ie, location, timeOfDay } = readFields(heading, findKeyword, (words) =>
    words.includes('MAYA'),
  );
  expect([ie, location, timeOfDay].join('|')).toBe(fields);
});

test.each([
  ['1 2 A3 3 3A 4-6 7 7pt', []],
  ['1 2 5', ['Scenes 3 to 4 are missing before this one.']],
  ['1 2 2 3', ['Scene 2 is also on page 1.']],
  ['1 2 30 3 4', ['Scene 30 comes after scene 2.']],
])('doubts: the numbers %s', (numbers, reasons) => {
  const doubts = sequenceDoubts(
    numbers.split(' ').map((number) => ({ number, numberPrinted: true, startPage: 1 })),
  );
  expect(doubts.flatMap((doubt) => doubt?.reason ?? [])).toEqual(reasons);
});

test('speakers: extensions are dropped, and dual dialogue gives both names', () => {
  const [rows] = pagesOf(
    "A hall.\n\n@MAYA (V.O.)\nOne.\n\n>CUT TO:\n\n@MAYA (CONT'D)\nTwo.\n@TOM\nThree.",
  ).map(rowsOf);
  expect(findCues(rows, learnLayout(rows)).map(({ name }) => name)).toEqual([
    'MAYA',
    'MAYA',
    'TOM',
  ]);
});

test('measure: lengths are in eighths of a page, and never none', () => {
  const script = study([pageOf([], 1), pageOf([line('The end.', 108, 708)], 2)]);
  const scenes = [
    [1, 72],
    [2, 396],
    [2, 408],
  ].map(([startPage, startY]) => ({ startPage, startY, omitted: false }));
  expect(measureScenes(scenes, script).map(({ eighths }) => formatEighths(eighths))).toEqual([
    '1 4/8',
    '1/8',
    '4/8',
  ]);
});

const scanned = (page) =>
  pageOf([line('CONFIDENTIAL COPY', 200, 400, { faint: true })], page, { hasPicture: true });
const written = (text, page) =>
  pageOf(
    [72, 84, 96].map((y) => line(`${text} ${y + page}`, 108, y)),
    page,
  );

test.each([
  ['noText', [scanned(1), scanned(2)], [1, 2]],
  ['partlyScanned', [written(ACTION, 1), scanned(2)], [2]],
  ['garbled', [written('!"#$%&!()*+,#-./0$1%23!45', 1)], [1]],
  ['noHeadings', [written(ACTION, 1), pageOf([], 2)], []],
])('reading: %s', (outcome, pages, unreadPages) => {
  expect(assessReading(study(pages), new Set())).toEqual({ outcome, unreadPages });
});
