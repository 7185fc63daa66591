/** Two such names fit a file system's 255 bytes, even in a script of three bytes a letter. */
const MAX_LETTERS = 40;

/** Letters, digits, spaces, `-` and `_` only: nothing that a file system or a URI reads as its own. */
export function safeName(text: string, otherwise: string): string {
  const plain = text
    .normalize()
    .replace(/[/\\]/g, '-')
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ');
  const trim = (name: string): string => name.replace(/^[\s\p{M}-]+|[\s-]+$/gu, '');
  return trim([...trim(plain)].slice(0, MAX_LETTERS).join('')) || otherwise;
}
