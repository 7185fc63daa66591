import type { PageFrame } from './pageFrame';
import type { Pdfium } from './runtime';

export interface Glyph {
  character: string;
  left: number;
  right: number;
  /** The file has a space before it, which tight spacing alone would not show. */
  spaced: boolean;
}

export interface Style {
  size: number;
  baseline: number;
  ink: 'solid' | 'faint' | 'invisible';
}

/** Level glyphs that follow each other both in the file and on the page. */
export interface Phrase {
  style: Style;
  glyphs: Glyph[];
}

export interface PagePhrases {
  phrases: Phrase[];
  /** How many glyphs would stand upright after 0, 1, 2 and 3 clockwise quarter turns. */
  glyphsByTurns: number[];
}

const SPACE = 0x20;
const NO_BREAK_SPACE = 0xa0;
/** PDFium reports a hyphen at a line's end as U+0002; some fonts map every hyphen to U+00AD. */
const HYPHENS = [0x02, 0xad];
const ZERO_WIDTH = [0x200b, 0x200c, 0x200d, 0x200e, 0x200f, 0x202c, 0x202d, 0xfeff];
const UNKNOWN = 0xfffd;
const INVISIBLE_RENDER_MODE = 3;
const STROKE_RENDER_MODE = 1;
/** In quarter turns: about four degrees, which allows for a crooked scan. */
const MAX_SLANT = 0.045;

function inkOf({ call, module, scratch }: Pdfium, object: number): Style['ink'] {
  const mode = call.FPDFTextObj_GetTextRenderMode(object);
  if (mode === INVISIBLE_RENDER_MODE) return 'invisible';
  const readColor =
    mode === STROKE_RENDER_MODE ? call.FPDFPageObj_GetStrokeColor : call.FPDFPageObj_GetFillColor;
  if (!readColor(object, scratch, scratch + 4, scratch + 8, scratch + 12)) return 'solid';
  const channels = module.HEAPU32;
  const at = scratch >> 2;
  const depth = 255 - Math.min(channels[at], channels[at + 1], channels[at + 2]);
  const strength = (depth * channels[at + 3]) / 255 ** 2;
  return strength < 0.02 ? 'invisible' : strength < 0.45 ? 'faint' : 'solid';
}

function continues({ style, glyphs }: Phrase, next: Style, left: number): boolean {
  const last = glyphs[glyphs.length - 1];
  return (
    left > (last.left + last.right) / 2 - 0.01 &&
    left - last.right < style.size &&
    (next === style ||
      (next.ink === style.ink &&
        Math.abs(next.size - style.size) < 0.5 &&
        Math.abs(next.baseline - style.baseline) < 0.5))
  );
}

/**
 * Reads the level text inside the page. This runs for every character of a script, so it asks for a
 * style once for each text object and reads the heap directly.
 */
export function readPhrases(pdfium: Pdfium, textPage: number, frame: PageFrame): PagePhrases {
  const { call, module, scratch } = pdfium;
  const [a, b, c, d, e, f] = frame.matrix;
  const at = scratch >> 2;
  const phrases: Phrase[] = [];
  const glyphsByTurns = [0, 0, 0, 0];
  let object = 0;
  let style: Style | undefined;
  let turns = 0;
  let spaced = false;

  function readStyle(index: number): Style | undefined {
    call.FPDFText_GetMatrix(textPage, index, scratch);
    const matrix = module.HEAPF32;
    const alongX = a * matrix[at] + c * matrix[at + 1];
    const alongY = b * matrix[at] + d * matrix[at + 1];
    const rise = Math.abs(b * matrix[at + 2] + d * matrix[at + 3]);
    const fontSize = call.FPDFText_GetFontSize(textPage, index);
    const quarters = (-2 * Math.atan2(alongY * fontSize, alongX * fontSize)) / Math.PI;
    if (!(Math.abs(quarters - Math.round(quarters)) < MAX_SLANT)) return undefined;
    turns = (Math.round(quarters) + 4) % 4;
    call.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
    const baseline = b * module.HEAPF64[at >> 1] + d * module.HEAPF64[(at >> 1) + 1] + f;
    return { size: Math.abs(fontSize) * rise, baseline, ink: inkOf(pdfium, object) };
  }

  for (let index = 0, count = call.FPDFText_CountChars(textPage); index < count; index++) {
    let code = call.FPDFText_GetUnicode(textPage, index);
    if (code <= SPACE || code >= NO_BREAK_SPACE) {
      if (code === SPACE || code === NO_BREAK_SPACE || (code >= 9 && code <= 13)) {
        spaced ||= !call.FPDFText_IsGenerated(textPage, index);
        continue;
      }
      if (ZERO_WIDTH.includes(code)) continue;
      if (HYPHENS.includes(code)) code = 0x2d;
      else if (code < SPACE || code > 0x10ffff) code = UNKNOWN;
    }
    const owner = call.FPDFText_GetTextObject(textPage, index);
    if (owner !== object) {
      object = owner;
      style = readStyle(index);
    }
    const wasSpaced = spaced;
    spaced = false;
    if (!style) continue;
    glyphsByTurns[turns]++;
    if (turns !== 0) continue;

    call.FPDFText_GetLooseCharBox(textPage, index, scratch);
    const box = module.HEAPF32;
    const oneSide = a * box[at] + c * box[at + 1] + e;
    const otherSide = a * box[at + 2] + c * box[at + 3] + e;
    const left = Math.min(oneSide, otherSide);
    const right = Math.max(oneSide, otherSide);
    const { baseline } = style;
    if (!(left > -1 && right < frame.width + 1 && baseline > 0 && baseline < frame.height))
      continue;

    const glyph = { character: String.fromCodePoint(code), left, right, spaced: false };
    const phrase = phrases[phrases.length - 1];
    const last = phrase?.glyphs[phrase.glyphs.length - 1];
    if (phrase?.style === style && last.right === right) {
      // The letters of a ligature share one box.
      glyph.left = last.right = (last.left + right) / 2;
      phrase.glyphs.push(glyph);
    } else if (phrase && continues(phrase, style, left)) {
      glyph.spaced = wasSpaced;
      phrase.glyphs.push(glyph);
    } else {
      phrases.push({ style, glyphs: [glyph] });
    }
  }
  return { phrases, glyphsByTurns };
}
