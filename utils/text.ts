/** The form in which typed names are compared: letter case, spacing and curly quotes don't count. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim().toUpperCase();
}

/** "1 scene", "12 scenes". */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Each name once, as it was first spelled, without blanks. */
export function distinctNames(names: Iterable<string>): string[] {
  const spellings = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = nameKey(name);
    if (key && !spellings.has(key)) spellings.set(key, name.trim());
  }
  return [...spellings.values()];
}

/** The name, numbered if one of the others already has it. */
export function unusedName(name: string, others: readonly string[]): string {
  const taken = new Set(others.map(nameKey));
  let unused = name;
  for (let copy = 2; taken.has(nameKey(unused)); copy++) unused = `${name} ${copy}`;
  return unused;
}
