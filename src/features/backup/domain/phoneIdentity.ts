import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import type { Company } from '../../../domain/entities/Company';
import type { Locale } from '../../../domain/locale';
import { foldText, lineSchema } from '../../../domain/services/text';

export type PhoneIdentity = Pick<Company, 'yourName' | 'initials'>;

export const phoneDescriptionSchema = z.object({
  phoneId: z.string(),
  yourName: z.string(),
  initials: z.string(),
});
export type PhoneDescription = z.infer<typeof phoneDescriptionSchema>;

/** "m. k." and "M-K" both give "MK". */
export const normalizeInitials = (text: string): string =>
  foldText(text)
    .replace(/[\s.'-]/g, '')
    .toUpperCase();

interface IdentityRules {
  takenInitials: string[];
  /** False for a phone that may keep the company's own series. */
  isRequired: boolean;
}

export const createIdentitySchema = (
  { takenInitials, isRequired }: IdentityRules,
  { t }: Locale,
): z.ZodType<PhoneIdentity, PhoneIdentity> =>
  z.object({
    yourName: lineSchema.refine(name => name || !isRequired, t(msg`Enter your name`)),
    initials: z
      .string()
      .transform(normalizeInitials)
      .refine(
        initials => /^[\p{L}\d]{1,4}$/u.test(initials) || (!initials && !isRequired),
        t(msg`Use one to four letters or digits, such as MK`),
      )
      .refine(
        initials => !initials || !takenInitials.includes(initials),
        t(msg`Another phone uses these initials. Add a letter or a digit.`),
      ),
  });

/** New initials start a new series, to which the old starting numbers do not apply. */
export const applyIdentity = (
  company: Company,
  identity: PhoneIdentity,
  newId: () => string,
): Company => ({
  ...company,
  ...identity,
  phoneId: company.phoneId || (identity.initials && newId()),
  startingNumbers: identity.initials === company.initials ? company.startingNumbers : {},
});
