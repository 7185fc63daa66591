const CAUSES = {
  locked: 'It is protected by a password. Save a copy without the password and import that.',
  damaged: 'The file is damaged, incomplete or not a PDF.',
  empty: 'The file is empty.',
  stalled: 'The text reader stopped responding.',
  unavailable: 'The text reader could not start. On an iPhone or iPad, Lockdown Mode turns it off.',
};

/** `stalled` and `unavailable` are the reader's fault, and the rest are the file's. */
export type PdfFailure = keyof typeof CAUSES;

/** Its message gives the cause in the user's words. */
export class PdfError extends Error {
  override readonly name = 'PdfError';

  constructor(readonly failure: PdfFailure) {
    super(CAUSES[failure]);
  }
}
