import fc from 'fast-check';

import { parseCurrency, parseKeyword } from '@/features/settings/settingsRules';
import { BLANK_DETAILS } from '@/model/annotation';
import { lineTotal, sumOf } from '@/model/money';
import { formatMoney, formatNumber, parseNumber } from '@/model/numberText';
import { DEFAULT_SETTINGS } from '@/model/settings';
import { withTypedField } from '@/model/typedFields';

const ENGLISH = { decimalSeparator: '.', currency: '$' };
const GERMAN = { decimalSeparator: ',', currency: 'CHF' };

test.each([
  [2, 150, 3, '900.00'],
  [1.5, 33.33, 1, '50.00'],
  [1, 1.005, 1, '1.01'],
  [3, 0.1, 1, '0.30'],
])('%d × %d × %d is %s', (qty, unitCost, days, total) => {
  expect(lineTotal({ qty, unitCost, days }).toFixed(2)).toBe(total);
});

test('a subtotal adds the rounded lines', () => {
  const half = lineTotal({ qty: 1, unitCost: 0.005, days: 1 });
  expect(sumOf([half, half]).toFixed(2)).toBe('0.02');
});

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['1,500.50', 1500.5],
  ['1.500,50', 1500.5],
  [' $ 1 500,5 ', 1500.5],
  ['1\u202f500 €', 1500],
  ["1'500.25", 1500.25],
  ['1,50,000', 150000],
  ['1.500.000', 1500000],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['7.', 7],
  ['１２', 12],
  ['+3', 3],
  ['-$4', -4],
])('"%s" is %d in every locale', (typed, value) => {
  expect([parseNumber(typed, ENGLISH).value, parseNumber(typed, GERMAN).value]).toEqual([
    value,
    value,
  ]);
});

test('the locale decides only where both readings are possible', () => {
  expect(['1,500', '1.500'].map((typed) => parseNumber(typed, ENGLISH).value)).toEqual([1500, 1.5]);
  expect(['1,500', 'chf 1.500'].map((typed) => parseNumber(typed, GERMAN).value)).toEqual([
    1.5, 1500,
  ]);
});

test.each(['abc', '1e3', '1,2,3', '12 5', '2-3', '$', 'Infinity', '0x10', '1'.repeat(16)])(
  '"%s" is rejected',
  (typed) => {
    expect(parseNumber(typed, ENGLISH)).toEqual({
      ok: false,
      reason: expect.stringMatching(/number/),
    });
  },
);

test('a number shown in a field reads back unchanged', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.nat(4),
      fc.constantFrom(ENGLISH, GERMAN),
      (digits, places, style) => {
        const value = Number(`${digits}e-${places}`);
        expect(parseNumber(formatNumber(value, style), style).value).toBe(value);
        expect(parseNumber(formatMoney(value, style), style).value).toBe(value);
      },
    ),
  );
});

test.each([
  ['complexity', '7', 'Complexity is a whole number from 1 to 5.'],
  ['complexity', '2.5', 'Complexity is a whole number from 1 to 5.'],
  ['unitCost', '-1', "Unit cost can't be negative."],
  ['text', 'x'.repeat(2001), 'Element text can have at most 2,000 characters.'],
])('a bad %s is rejected with its reason', (field, typed, reason) => {
  expect(withTypedField(BLANK_DETAILS, field, typed, ENGLISH)).toEqual({ ok: false, reason });
});

test('an emptied field goes back to its default', () => {
  const mark = { ...BLANK_DETAILS, qty: 4, complexity: 2, custom: { size: 9 } };
  expect(withTypedField(mark, 'qty', ' ', ENGLISH).value.qty).toBe(1);
  expect(withTypedField(mark, 'complexity', '', ENGLISH).value.complexity).toBeNull();
  expect(withTypedField(mark, { id: 'size', type: 'number' }, '', ENGLISH).value.custom).toEqual(
    {},
  );
});

test('Settings take symbols and keywords as people type them', () => {
  expect([' € ', 'kr.', '', '1$', '<b>'].map((typed) => parseCurrency(typed).value)).toEqual([
    '€',
    'kr.',
    '',
    undefined,
    undefined,
  ]);
  expect(parseKeyword(' innen. ', DEFAULT_SETTINGS.headingKeywords).value).toBe('INNEN.');
  expect(parseKeyword('int', DEFAULT_SETTINGS.headingKeywords).reason).toBe(
    'INT. is already a keyword.',
  );
});
