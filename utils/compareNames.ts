/** Alphabetical order as people expect it: ROOM 2 before ROOM 10, and É among the Es. */
export const compareNames: (a: string, b: string) => number = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: 'accent',
}).compare;
