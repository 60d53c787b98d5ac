import type { z } from 'zod';

import type errors from '../localisation/en/errors.json';

export type ChangeFailure = keyof typeof errors.change;

/** An expected reason for a change not to happen. `runChange` shows it to the user. */
export class ChangeError extends Error {
  constructor(readonly failure: ChangeFailure) {
    super(`Change failed: ${failure}`);
  }
}

export const requireRecord = <T>(record: T | undefined): T => {
  if (record === undefined) {
    throw new ChangeError('recordMissing');
  }
  return record;
};

export const parseInput = <T>(schema: z.ZodType<T>, input: unknown): T => {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ChangeError('invalidInput');
  }
  return result.data;
};
