/** The form in which typed names are compared: letter case, spacing and curly quotes don't count. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim().toUpperCase();
}

/** "1 scene", "12 scenes". */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
