// Writes the scenes of each PDF as OUT/NAME.json: npm run scenes -- --out OUT FILE.pdf…
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { PdfError } from '@/features/core/pdf/PdfError';
import { sequenceDoubts } from '@/features/scenes/detection/doubts';

import { scenesOf } from './node/scenesOf';

async function describe(file: string): Promise<object> {
  try {
    const { scenes, suggestions, reading, pageLabels } = await scenesOf(readFileSync(file));
    const inSequence = sequenceDoubts(scenes);
    const flagged = scenes.map((scene, index) => {
      const doubts = scene.doubts.concat(inSequence[index] ?? []);
      return { ...scene, doubts, flagged: doubts.length > 0 };
    });
    return { scenes: flagged, suggestions, reading, pageLabels };
  } catch (error) {
    if (error instanceof PdfError) return { error: error.message };
    throw error;
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' } },
  });
  if (!values.out || positionals.length === 0)
    throw new Error('Usage: npm run scenes -- --out FOLDER FILE.pdf…');
  mkdirSync(values.out, { recursive: true });
  for (const file of positionals) {
    writeFileSync(
      join(values.out, `${parse(file).name}.json`),
      JSON.stringify(await describe(file), null, 1),
    );
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
