import { detect, line, pageOf } from '../../support/scripts';

const ACTION = 'The tide comes in over the flats and lifts every boat.';
const listed = ({ scenes }) =>
  scenes.map(
    ({ number, numberPrinted, heading, omitted }) =>
      `${numberPrinted ? number : `(${number})`} ${heading}${omitted ? ' [omitted]' : ''}`,
  );
const scenesUnder = (...headings) =>
  listed(detect(headings.map((heading) => `${heading}\n\n${ACTION}`).join('\n\n')));

test('a number that belongs to the heading stays there', () => {
  expect(scenesUnder('# EXT. HIGHWAY 61', '# INT. DINER - 1974', '# INT. CAB - DAY')).toEqual([
    '(1) EXT. HIGHWAY 61',
    '(2) INT. DINER - 1974',
    '(3) INT. CAB - DAY',
  ]);
});

test('inline numbers are read in any punctuation, and figures in action are not', () => {
  expect(
    scenesUnder(
      '# 1. INT. HALL - DAY',
      '# SCENE 2: EXT. YARD - DAY',
      '20 YEARS LATER',
      '# 3) MONTAGE',
      '# 4 - INT. BARN - DAY',
    ),
  ).toEqual(['1 INT. HALL - DAY', '2 EXT. YARD - DAY', '3 MONTAGE', '4 INT. BARN - DAY']);
});

test('numbered scenes need no keyword, and omitted ones are kept', () => {
  expect(
    scenesUnder(
      '#1 INT. HALL - DAY',
      '#2 ON THE STAIRS',
      '#3 1985',
      '#4-6 OMITTED',
      '#7 O M I T T E D',
      '# EXT. YARD - DAY',
      '#8 INT. BARN - DAY',
    ),
  ).toEqual([
    '1 INT. HALL - DAY',
    '2 ON THE STAIRS',
    '3 1985',
    '4-6 OMITTED [omitted]',
    '7 O M I T T E D [omitted]',
    '(7A) EXT. YARD - DAY',
    '8 INT. BARN - DAY',
  ]);
});

test('a wrapped heading is joined', () => {
  const heading = 'EXT. THE LONG STONE PIER BELOW THE OLD CUSTOMS HOUSE AND CHAPEL - NIGHT';
  expect(scenesUnder(`#1 ${heading}`)).toEqual([`1 ${heading}`]);
});

test('INTERIOR is a keyword where the writer makes a habit of it', () => {
  expect(scenesUnder('# INTERIOR: HOLD', '# EXTERIOR: DECK')).toHaveLength(2);
  expect(scenesUnder('# INT. HOLD', '# EXT. DECK', 'INTERIOR LIGHTS FLICKER')).toHaveLength(2);
});

test("a transition on a heading's line is left out of it", () => {
  expect(
    listed(
      detect([
        pageOf([line('INT. HALL - DAY', 108, 72), line('CUT TO:', 480, 72), line(ACTION, 108, 96)]),
      ]),
    ),
  ).toEqual(['(1) INT. HALL - DAY']);
});
