import type { z } from 'zod';

/** The outcome of reading what the user typed: its value, or why it was rejected. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; reason: string };

export function accepted<T>(value: T): Parsed<T> {
  return { ok: true, value };
}

export function rejected(reason: string): Parsed<never> {
  return { ok: false, reason };
}

/** Checks a value against a schema whose messages are written for the user. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): Parsed<T> {
  const result = schema.safeParse(value);
  return result.success ? accepted(result.data) : rejected(result.error.issues[0].message);
}
