import * as z from 'zod/mini';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const CODE_IN_TEXT = /\d{3}[\s-]?\d{3}/;

/** Only catches typing mistakes. The server has the exact rule, and may still refuse an address. */
const emailSchema = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(MAX_EMAIL_LENGTH),
    z.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/),
  );

/** Returns the normalized address, or null if `text` is not an address. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text).data ?? null;
}

function extractDigits(text: string): string {
  return (CODE_IN_TEXT.exec(text)?.[0] ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns the code after an edit. Pasting a code, or typing into a full field, starts again. */
export function applyCodeEdit(previousCode: string, editedText: string): string {
  const appendedDigits = editedText.startsWith(previousCode)
    ? extractDigits(editedText.slice(previousCode.length))
    : '';
  const isOverflowing = previousCode.length + appendedDigits.length > CODE_LENGTH;
  return isOverflowing ? appendedDigits : extractDigits(editedText);
}
