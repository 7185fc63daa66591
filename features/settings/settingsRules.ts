import { accepted, type Parsed, rejected } from '@/model/parsed';
import type { HeadingKeyword } from '@/model/settings';
import { nameKey } from '@/utils/text';

const MAX_CURRENCY = 5;
const MAX_KEYWORD = 24;

export function parseCurrency(typed: string): Parsed<string> {
  const symbol = typed.trim();
  // A figure or a sign in the symbol would be taken out of every typed amount.
  const isSymbol =
    symbol.length <= MAX_CURRENCY && /^([\p{L}\p{Sc}][\p{L}\p{M}\p{Sc}./]*)?$/u.test(symbol);
  return isSymbol
    ? accepted(symbol)
    : rejected('Enter a symbol or a short code, such as €, £ or CHF.');
}

export function parseKeyword(typed: string, existing: readonly HeadingKeyword[]): Parsed<string> {
  const keyword = nameKey(typed);
  const bare = (text: string): string => text.replace(/[.\s]/g, '');
  if (!/^\p{L}/u.test(keyword))
    return rejected('Enter the word that starts a heading, such as INNEN.');
  if (keyword.length > MAX_KEYWORD)
    return rejected(`A keyword can have at most ${MAX_KEYWORD} characters.`);
  const twin = existing.find((other) => bare(other.keyword) === bare(keyword));
  return twin ? rejected(`${twin.keyword} is already a keyword.`) : accepted(keyword);
}
