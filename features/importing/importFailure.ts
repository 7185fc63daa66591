import { PdfError } from '@/features/core/pdf/PdfError';
import { StorageError } from '@/features/core/StorageError';

import { LimitError } from './limits';

export interface ImportFailure {
  title: string;
  message: string;
  /** Whether the same file could work on another try. */
  canRetry: boolean;
}

export function describeFailure(error: unknown): ImportFailure {
  const title = "This PDF can't be opened";
  if (error instanceof LimitError)
    return { title: 'This PDF is too large', message: error.message, canRetry: false };
  if (error instanceof StorageError)
    return { title: 'The script was not saved', message: error.message, canRetry: true };
  if (!(error instanceof PdfError))
    return { title, message: 'Something went wrong while reading it.', canRetry: true };
  const canRetry = error.failure === 'stalled' || error.failure === 'unavailable';
  return {
    title: canRetry ? "The script's text could not be read" : title,
    message: error.message,
    canRetry,
  };
}
