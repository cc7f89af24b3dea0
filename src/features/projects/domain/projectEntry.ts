import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import type { JobProject, SiteContact } from '../../../domain/entities/JobProject';
import { baseLanguageSchema, type Locale } from '../../../domain/locale';
import { createEmailAddressSchema } from '../../../domain/services/emailAddress';
import { lineSchema } from '../../../domain/services/text';

/** A contact with an address alone goes by that address. */
const createContactEntrySchema = (locale: Locale): z.ZodType<SiteContact, SiteContact> =>
  z
    .object({
      id: z.string(),
      name: lineSchema,
      role: lineSchema,
      email: createEmailAddressSchema(locale),
      phone: lineSchema,
    })
    .transform((contact): SiteContact => ({
      ...contact,
      name: contact.name || contact.email || contact.role,
    }));

export const createNamedContactSchema = (locale: Locale): z.ZodType<SiteContact, SiteContact> =>
  createContactEntrySchema(locale).refine(({ name }) => name, {
    path: ['name'],
    error: locale.t(msg`Enter a name`),
  });

export type ProjectEntry = Pick<
  JobProject,
  | 'name'
  | 'jobNumber'
  | 'siteAddress'
  | 'clientCompany'
  | 'billingAddress'
  | 'po'
  | 'language'
  | 'contacts'
  | 'standingRecipients'
>;

export const missingProjectName = msg`Enter a name for the project`;

/** A project as it is typed. Wholly blank contacts are dropped. */
export const createProjectEntrySchema = (locale: Locale): z.ZodType<ProjectEntry, ProjectEntry> =>
  z.object({
    name: lineSchema.refine(Boolean, locale.t(missingProjectName)),
    jobNumber: lineSchema,
    siteAddress: z.string().trim(),
    clientCompany: lineSchema,
    billingAddress: z.string().trim(),
    po: lineSchema,
    language: baseLanguageSchema.nullable(),
    contacts: z
      .array(createContactEntrySchema(locale))
      .transform(contacts => contacts.filter(({ name }) => name)),
    standingRecipients: z.record(z.string(), z.array(z.string())),
  });

export const blankContact = (id: string): SiteContact => ({
  id,
  name: '',
  role: '',
  email: '',
  phone: '',
});
