import * as z from 'zod/mini';

import { cleanText } from './clean-text';
import { countCodePoints } from './text-length';

/** Returns a schema for text that has `minLength` to `maxLength` code points once it is cleaned. */
export function createTextSchema(maxLength: number, minLength = 1) {
  return z.string().check(
    z.overwrite(cleanText),
    z.refine((text) => text.length >= minLength && countCodePoints(text) <= maxLength, {
      error: `length must be ${minLength}..${maxLength}`,
    }),
  );
}
