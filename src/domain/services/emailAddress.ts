import { z } from 'zod';

/** Takes an address as people paste it: with a name around it, `mailto:`, or a trailing mark. */
function bareAddress(typed: string): string {
  const text = typed.replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '').replace(/[\s.,;]+$/, '');
  return (/^[^<>]*<([^<>]*)>$/.exec(text)?.[1] ?? text).trim().replace(/^mailto:/i, '');
}

const address =
  /^[^\s@<>(),;:"\\\p{Cc}]+@([^\s@<>(),;:"\\.\p{Cc}]+\.)+[^\s@<>(),;:"\\.\p{Cc}]{2,}$/u;

/** One address, or blank. */
export const emailAddressSchema = z
  .string()
  .transform(bareAddress)
  .refine(text => text.split('@').length <= 2, { error: 'Enter one address only', abort: true })
  .refine(text => !text || address.test(text), 'Enter an address like name@company.com');
