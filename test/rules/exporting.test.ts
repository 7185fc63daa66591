import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import JSZip from 'jszip';

import { boxes } from '@/features/annotations/rules/shapes';
import { columnsOf } from '@/features/breakdown/rules/columns';
import { groupRows } from '@/features/breakdown/rules/grouping';
import { categoryZip } from '@/features/exporting/rules/categoryZip';
import { csvOf } from '@/features/exporting/rules/csv';
import { reportHtml } from '@/features/exporting/rules/reportHtml';
import { paperFor } from '@/features/exporting/rules/reportStyle';
import { safeName } from '@/features/exporting/rules/safeName';
import { lineTotal } from '@/model/money';
import { BLANK_REPORT_META } from '@/model/reportMeta';

import { looseMark } from '../support/scripts';

function row(details, category = 'Props') {
  const mark = looseMark('highlight', boxes([{ x: 0, y: 0, w: 9, h: 9 }]), details);
  return {
    mark,
    category: { id: category, name: category, color: '#112233', order: 0 },
    scriptPage: '44A',
    total: lineTotal(mark),
  };
}
const only = (...ids) => columnsOf([]).filter(({ id }) => ids.includes(id));
const csvText = (...table) => Buffer.from(csvOf(...table)).toString();

test('a CSV has a byte order mark, the column names and plain numbers', () => {
  expect(csvText(columnsOf([]), [row({ text: 'a, "b"', unitCost: 1500, qty: 1e-7 })])).toBe(
    '\ufeffScene no.,Heading,I/E,Location,Time of day,Page,Script page,Category,Element,Character,Note,VFX type,Complexity,Vendor,Qty,Unit cost,Days,Line total\r\n' +
      'Unassigned,,,,,1,44A,Props,"a, ""b""",,,,,,0.0000001,1500.00,1,0.00\r\n',
  );
});

test.each(['=1+1', '+2 doubles', '- add rain', '@home', ' =1', '\t1', '＝1'])(
  '%j is guarded in a cell and in a header',
  (text) => {
    const column = columnsOf([{ id: 'own', name: text, type: 'text' }]).at(-1);
    expect(csvText([column], [row({ custom: { own: text } }), row({ custom: { own: -5 } })])).toBe(
      `\ufeff'${text}\r\n'${text}\r\n-5\r\n`,
    );
  },
);

test('any text reads back from the CSV with an independent parser', () => {
  const text = fc
    .array(fc.constantFrom(',', '"', '\n', '\r\n', ' ', 'é', '🎬', 'a', ';'))
    .map((parts) => `x${parts.join('')}`);
  fc.assert(
    fc.property(fc.array(fc.oneof(text, fc.constant(''))), (notes) => {
      const bytes = csvOf(
        only('note'),
        notes.map((note) => row({ note })),
      );
      expect(parse(Buffer.from(bytes), { bom: true }).flat()).toEqual(['Note', ...notes]);
    }),
  );
});

test.each([
  ['../Makeup/Hair', 'Makeup-Hair'],
  ["Zoë's [draft] | 2?", 'Zoës draft 2'],
  ['🎬', 'Script'],
  ['映'.repeat(90), '映'.repeat(40)],
])('%s gives a safe file name', (text, name) => {
  expect(safeName(text, 'Script')).toBe(name);
});

test('categories whose safe names collide still get a file each', async () => {
  const zip = await JSZip.loadAsync(
    await categoryZip('Ferry', only('note'), [row({}, 'A/B'), row({}, 'a-b')]),
  );
  expect(Object.keys(zip.files)).toEqual(['Ferry - a-b.csv', 'Ferry - A-B 2.csv']);
});

function report(meta, columns, rows, more) {
  const whole = { ...BLANK_REPORT_META, ...meta };
  return reportHtml({
    meta: whole,
    columns,
    groups: groupRows(rows, whole.groupBy),
    filterPhrases: [],
    numberStyle: { currency: '$', decimalSeparator: '.' },
    paper: paperFor('GB'),
    ...more,
  });
}

test("all of the user's text in a report stays text", () => {
  const tag = '<img src=x>';
  const filled = (...names) => Object.fromEntries(names.map((name) => [name, tag]));
  const html = report(
    {
      ...filled('productionTitle', 'draft', 'date', 'preparedBy', 'department', 'notes'),
      groupBy: 'category',
    },
    columnsOf([{ id: 'own', name: tag, type: 'text' }]),
    [
      {
        ...row(
          { ...filled('text', 'note', 'vendor', 'character'), custom: { own: tag.repeat(40) } },
          tag,
        ),
        scene: filled('number', 'heading', 'location', 'timeOfDay'),
      },
    ],
    { filterPhrases: [tag], numberStyle: { currency: tag, decimalSeparator: '.' } },
  );
  expect(html).toContain('<h1>&lt;img src=x&gt;</h1>');
  expect(html).not.toContain('<img');
});

test('a report with no cost columns and no subtotals gives away no amount', () => {
  const rows = [row({ text: 'fog', unitCost: 777 })];
  expect(report({ subtotals: false }, only('text'), rows)).not.toContain('777');
  expect(report({ subtotals: false }, only('lineTotal'), rows)).toContain('Grand total $777.00');
});
