import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import type { Locale } from '../locale';

const normalizeText = (typed: string): string =>
  typed
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”«»]/g, '"')
    .replace(/[\s.,;]+$/, '')
    .trim();

const removeQuotes = (text: string): string =>
  text
    .trim()
    .replace(/^(['"])(.*)\1$/, '$2')
    .trim();

/** Counts distinct addresses, since Outlook repeats an address as its display name. */
const countAddresses = (text: string): number =>
  new Set(
    text
      .split(/[\s<>(),;:"]+/)
      .filter(word => word.includes('@') && word !== '@')
      .map(word => removeQuotes(word).toLowerCase()),
  ).size;

/** Takes an address as people paste it: in quotes, with a display name, or after `mailto:`. */
function extractAddress(text: string): string {
  const unquoted = removeQuotes(text);
  return removeQuotes(/^[^<>]*<([^<>]*)>$/.exec(unquoted)?.[1] ?? unquoted).replace(
    /^mailto:/i,
    '',
  );
}

const address =
  /^[^\s@<>(),;:"\\\p{Cc}]+@([^\s@<>(),;:"\\.\p{Cc}]+\.)+[^\s@<>(),;:"\\.\p{Cc}]{2,}$/u;

/** One address, or blank. */
export const createEmailAddressSchema = ({ t }: Locale): z.ZodType<string, string> =>
  z
    .string()
    .transform(normalizeText)
    .refine(text => countAddresses(text) <= 1, {
      error: t(msg`Enter one address only`),
      abort: true,
    })
    .transform(extractAddress)
    .refine(text => !text || address.test(text), t(msg`Enter an address like name@company.com`));
