import { PDFDocument, StandardFonts } from 'pdf-lib';

/** A run of text, with `y` at its top. */
export interface SetText {
  text: string;
  x: number;
  y: number;
  isBold?: boolean;
}

type SetLine = Omit<SetText, 'y'>[];

export const LETTER_WIDTH = 7.2;
const LINE_HEIGHT = 12;
const LINES_PER_PAGE = 54;
const LEFT = { number: 58, action: 108, dialogue: 180, aside: 216, cue: 266, rightNumber: 540 };

function wrapped(text: string, width: number, x: number): SetLine[] {
  const lines = text.match(new RegExp(`\\S.{0,${width - 1}}(?= |$)`, 'g')) ?? [];
  return lines.map((line) => [{ text: line, x }]);
}

function speech([cue, ...spoken]: string[], width: number, shift: number): SetLine[] {
  const lines = spoken.flatMap((text) =>
    wrapped(text, width, shift + (text.startsWith('(') ? LEFT.aside : LEFT.dialogue)),
  );
  return [[{ text: cue.slice(1), x: shift + LEFT.cue }], ...lines];
}

function linesOf(block: string): SetLine[] {
  const [, number, heading] = /^#(\S*) (.*)/.exec(block) ?? [];
  if (heading) {
    const lines = wrapped(heading, 57, LEFT.action);
    if (number)
      lines[0].push({ text: number, x: LEFT.number }, { text: number, x: LEFT.rightNumber });
    return lines.map((line) => line.map((run) => ({ ...run, isBold: true })));
  }
  if (block.startsWith('>'))
    return [[{ text: block.slice(1), x: 540 - LETTER_WIDTH * block.length }]];
  if (!block.startsWith('@')) return wrapped(block.replaceAll('\n', ' '), 60, LEFT.action);
  const [first, second] = block.split(/\n(?=@)/).map((part) => part.split('\n'));
  if (!second) return speech(first, 35, 0);
  const [left, right] = [speech(first, 27, -72), speech(second, 27, 158)];
  return Array.from({ length: Math.max(left.length, right.length) }, (_, index) =>
    [left[index] ?? [], right[index] ?? []].flat(),
  );
}

/**
 * Lays a screenplay out on Letter pages. Blank lines part its blocks: `#12 HEADING`, `>TRANSITION`,
 * `@SPEAKER` above their lines (two in one block speak at once), and anything else is action.
 */
export function typeset(source: string): SetText[][] {
  const pages: SetText[][] = [[]];
  let used = 0;
  for (const block of source.trim().split(/\n{2,}/)) {
    const lines = linesOf(block);
    const isHeading = block.startsWith('#');
    used += used > 0 ? 1 + Number(isHeading) : 0;
    if (used + lines.length + (isHeading ? 5 : 0) > LINES_PER_PAGE) {
      const label = `${pages.length + 1}.`;
      pages.push([{ text: label, x: 540 - LETTER_WIDTH * label.length, y: 36 }]);
      used = 0;
    }
    for (const line of lines) {
      const y = 72 + LINE_HEIGHT * used++;
      pages[pages.length - 1].push(...line.map((run) => ({ ...run, y })));
    }
  }
  return pages;
}

export async function pdfOf(pages: readonly SetText[][]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const [plain, bold] = [StandardFonts.Courier, StandardFonts.CourierBold].map((name) =>
    pdf.embedStandardFont(name),
  );
  for (const runs of pages) {
    const page = pdf.addPage([612, 792]);
    let font;
    for (const { text, x, y, isBold } of runs) {
      if (font !== (isBold ? bold : plain)) page.setFont((font = isBold ? bold : plain));
      page.drawText(text, { x, y: 792 - y - 0.75 * LINE_HEIGHT, size: LINE_HEIGHT });
    }
  }
  return pdf.save();
}
