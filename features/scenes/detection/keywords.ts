import type { HeadingKeyword } from '@/model/settings';

import { isShotOrTagWord } from './vocabulary';
import { wordsOf } from './wording';

export interface KeywordMatch {
  ie: HeadingKeyword['ie'];
  /** Words before the keyword, as in `FLASHBACK - INT.` */
  leadIn: string;
  keyword: string;
  rest: string;
  /** Spelled out (`INTERIOR`), which is weaker evidence than the keyword itself. */
  spelledOut: boolean;
}

export type KeywordFinder = (text: string) => KeywordMatch | undefined;

const SPELLED_OUT: Record<string, string> = {
  INT: 'INTERIOR|INT[EÉ]RIEUR',
  EXT: 'EXTERIOR|EXT[EÉ]RIEUR',
};
const JOINER = '[.,]?\\s*(?:[/\\\\&+|-]|AND |TO |OR )?\\s*';
/** As ranges, because a pattern with \p{L} that ignores case takes milliseconds to compile. */
const LETTERS = 'a-z\\u00c0-\\u052f';
const WORD_END = `(?![${LETTERS}\\d'’])`;
const MAX_LEAD_IN = 45;

/** Dots and spaces may be left out, and the halves of `I/E` may come in either order. */
function spellingsOf(keyword: string): string[] {
  const halves = keyword
    .split('/')
    .map((half) => half.split(/[.\s]+/).filter(Boolean))
    .map((parts) =>
      parts.map((part) => part.replace(/[$()*+?[\\\]^{|}]/g, '\\$&')).join('\\.?\\s*'),
    )
    .filter(Boolean);
  if (halves.length === 0) return [];
  const slash = '\\.?\\s*/\\s*';
  return [halves.join(slash), halves.reverse().join(slash)];
}

function isLeadIn(text: string, keywordHasDot: boolean): boolean {
  const opensBracket = /[(["“][^)\]"”]*$/.test(text) && !/".*"/.test(text);
  if (text.length > MAX_LEAD_IN || /\p{Ll}/u.test(text) || opensBracket) return false;
  const words = wordsOf(text);
  if (!words.some((word) => word.length > 1)) return false;
  return /([-–—:)\]]|[.,/] )\s*$/.test(text) || (keywordHasDot && words.some(isShotOrTagWord));
}

/** Finds the Settings keywords in a line, with or without dots and in every combined spelling. */
export function keywordFinder(keywords: readonly HeadingKeyword[]): KeywordFinder {
  const forms = keywords
    .flatMap(({ keyword, ie }) => {
      const long = SPELLED_OUT[wordsOf(keyword).join(' ')];
      const short = spellingsOf(keyword).map((pattern) => ({ pattern, ie, spelledOut: false }));
      return long ? [...short, { pattern: long, ie, spelledOut: true }] : short;
    })
    .sort((a, b) => b.pattern.length - a.pattern.length)
    .map((form) => ({
      ...form,
      test: new RegExp(`(?:^|[^${LETTERS}])(?:${form.pattern})${WORD_END}`, 'i'),
    }));
  if (forms.length === 0) return () => undefined;

  const any = `(?:${[...new Set(forms.map(({ pattern }) => pattern))].join('|')})`;
  const hint = new RegExp(`(?:^|[^a-z])${any}(?![a-z])`, 'i');
  const chain = `${any}${WORD_END}(?:${JOINER}${any}${WORD_END}){0,2}`;
  const line = new RegExp(`^(|.{0,${MAX_LEAD_IN}}?[^${LETTERS}])(${chain})(.*)$`, 'i');

  return (text) => {
    const match = hint.test(text) ? line.exec(text) : null;
    if (!match) return undefined;
    const [, before, keyword, after] = match;
    const leadIn = before.replace(/^[\s.*]+/, '');
    if (leadIn && !isLeadIn(leadIn, after.startsWith('.'))) return undefined;
    const used = forms.filter(({ test }) => test.test(keyword));
    return {
      ie: used.every(({ ie }) => ie === used[0].ie) ? used[0].ie : 'INT/EXT',
      leadIn: leadIn.trim(),
      keyword,
      rest: after.replace(/^[\s.,:;/–—-]+/, ''),
      spelledOut: used.every(({ spelledOut }) => spelledOut),
    };
  };
}

/** The keyword that OCR most likely misread as the line's first word (`IN'I.`, `I&T.`). */
export function repairKeyword(
  text: string,
  keywords: readonly HeadingKeyword[],
): string | undefined {
  const [, word, rest] = /^([^\s.]{2,5})(?:\s?[.,]|') ?(.{3,})$/.exec(text) ?? [];
  if (!word) return undefined;
  const read = word
    .replace(/'?I'|'I/, 'T')
    .replace(/^[1l|]/, 'I')
    .toUpperCase();
  const close = keywords.find(({ keyword }) => {
    const letters = keyword.replace(/\.$/, '');
    const alike = [0, 1, -1].filter((index) => letters.at(index) === read.at(index));
    return letters.length === 3 && read.length <= 4 && alike.length >= 2;
  });
  return close && `${close.keyword} ${rest}`;
}
