import { z } from 'zod';
import type { SiteContact } from '../../../domain/entities/JobProject';
import { emailAddressSchema } from '../../../domain/services/emailAddress';
import { lineSchema } from '../../../domain/services/text';

/** A contact with an address alone goes by that address. */
export const contactEntrySchema = z
  .object({ id: z.string(), name: lineSchema, role: lineSchema, email: emailAddressSchema })
  .transform((contact): SiteContact => ({
    ...contact,
    name: contact.name || contact.email || contact.role,
  }));

export const missingProjectName = 'Enter a name for the project';

/** A project as it is typed. Wholly blank contacts are dropped. */
export const projectEntrySchema = z.object({
  name: lineSchema.refine(Boolean, missingProjectName),
  jobNumber: lineSchema,
  siteAddress: z.string().trim(),
  contacts: z.array(contactEntrySchema).transform(contacts => contacts.filter(({ name }) => name)),
  standingRecipients: z.record(z.string(), z.array(z.string())),
});
export type ProjectEntry = z.output<typeof projectEntrySchema>;

export const blankContact = (id: string): SiteContact => ({ id, name: '', role: '', email: '' });
