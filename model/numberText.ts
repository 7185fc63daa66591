import Big from 'big.js';

import { plainAmount } from './money';
import { accepted, type Parsed, rejected } from './parsed';

/** How this user writes numbers: the device's decimal separator and the Settings currency. */
export interface NumberStyle {
  decimalSeparator: '.' | ',';
  currency: string;
}

/** A double holds any 15 decimal digits exactly. */
const MAX_DIGITS = 15;
const CURRENCY_SIGN = /^[A-Z]{0,2}\p{Sc}|\p{Sc}$/u;
/** Thousands (1,500,000) or lakhs (15,00,000), with one kind of separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([ .,'’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const EITHER_READING = /^[1-9]\d{0,2}[.,]\d{3}$/;

function withoutCurrency(text: string, currency: string): string {
  const symbol = currency.normalize('NFKC').trim().toUpperCase();
  if (symbol && text.startsWith(symbol)) return text.slice(symbol.length).trim();
  if (symbol && text.endsWith(symbol)) return text.slice(0, -symbol.length).trim();
  return text.replace(CURRENCY_SIGN, '').trim();
}

/** Splits at the decimal separator. Only where both readings are possible does the locale decide. */
function splitAtDecimal(text: string, style: NumberStyle): [whole: string, places: string] {
  const isWhole = EITHER_READING.test(text)
    ? !text.includes(style.decimalSeparator)
    : GROUPED.test(text);
  const match = isWhole ? null : /^(.*)([.,])(\d*)$/.exec(text);
  return match && !match[1].includes(match[2]) ? [match[1], match[3]] : [text, ''];
}

/** Reads a number as people type it: with a currency symbol, grouping or a decimal comma. */
export function parseNumber(typed: string, style: NumberStyle): Parsed<number> {
  const signed = withoutCurrency(typed.normalize('NFKC').trim().toUpperCase(), style.currency);
  const unsigned = signed.replace(/^[-−–+]\s*/, '');
  const isNegative = unsigned !== signed && !signed.startsWith('+');
  const figures = unsigned === signed ? signed : withoutCurrency(unsigned, style.currency);
  const [grouped, places] = splitAtDecimal(figures, style);
  const whole = GROUPED.test(grouped) ? grouped.replace(/\D/g, '') : grouped;
  if (!/^\d+$/.test(whole + places)) {
    return rejected(`Enter a number, such as 1500 or 12${style.decimalSeparator}5.`);
  }
  if ((whole + places).length > MAX_DIGITS) {
    return rejected(`A number can have at most ${MAX_DIGITS} digits.`);
  }
  const size = Number(`0${whole}.${places}`);
  return accepted(isNegative && size > 0 ? -size : size);
}

/** A number for a field or cell, written so that `parseNumber` reads it back unchanged. */
export function formatNumber(value: number, style: NumberStyle): string {
  return new Big(value).toFixed().replace('.', style.decimalSeparator);
}

/** An amount for people to read: `$1,500.00`, `€1.500,00`, `CHF 1,500.00`. */
export function formatMoney(amount: Big | number, style: NumberStyle): string {
  const [whole, places] = plainAmount(amount).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, style.decimalSeparator === '.' ? ',' : '.');
  const gap = /[\p{L}.]$/u.test(style.currency) ? '\u00a0' : '';
  return `${style.currency}${gap}${grouped}${style.decimalSeparator}${places}`;
}
