import type { HeadingKeyword } from './settings';

export const DEFAULT_KEYWORDS: HeadingKeyword[] = [
  { keyword: 'INT.', ie: 'INT' },
  { keyword: 'EXT.', ie: 'EXT' },
  { keyword: 'INT./EXT.', ie: 'INT/EXT' },
  { keyword: 'I/E.', ie: 'INT/EXT' },
  { keyword: 'EST.', ie: 'EXT' },
];
