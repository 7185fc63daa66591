/** A set from words written with spaces between them. */
export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** The text's words in capitals, without accents or dots, as the vocabularies hold them. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.]/g, '')
    .replace(/[‘’]/g, "'");
  return (
    plain
      .toUpperCase()
      .match(/[\p{L}\p{N}][\p{L}\p{N}':]*/gu)
      ?.map(withoutColon) ?? []
  );
}

function withoutColon(word: string): string {
  return word.replace(/:$/, '');
}

/** Blanks what is in brackets, leaving everything else at the same offset. */
export function blankBrackets(text: string): string {
  return text.replace(/\([^)]*(\)|$)|\[[^\]]*(\]|$)/g, (aside) => ' '.repeat(aside.length));
}

function hasMoreCapitals(text: string): boolean {
  return text.replace(/\P{Lu}/gu, '').length > text.replace(/\P{Ll}/gu, '').length;
}

/** An aside in brackets is often in lower case, and doesn't count against the rest. */
export function isMostlyUppercase(text: string): boolean {
  return hasMoreCapitals(text) || hasMoreCapitals(blankBrackets(text));
}

/** A sentence of action or dialogue, as against a title or an entry in a list. */
export function isProse(text: string): boolean {
  return /\p{Ll}{2}[.!?]["”’']?$|( \p{Ll}\S*){3}/u.test(blankBrackets(text).trim());
}
