import { z } from 'zod';
import { baseLanguageSchema } from '../locale';
import { idSchema, instantSchema } from './primitives';
import { changeHistoryShape } from './VersionVector';

export const contactSchema = z.object({
  id: idSchema,
  name: z.string(),
  role: z.string(),
  email: z.string(),
  phone: z.string().default(''),
});
export type SiteContact = z.infer<typeof contactSchema>;

/** The project as a form prints it. */
export const projectHeadingSchema = z.object({
  name: z.string(),
  jobNumber: z.string(),
  siteAddress: z.string(),
});

const filedProjectSchema = projectHeadingSchema.extend({
  id: idSchema,
  archived: z.boolean(),
  createdAt: instantSchema,
});

export const projectSchema = filedProjectSchema.extend({
  ...changeHistoryShape,
  contacts: z.array(contactSchema),
  clientCompany: z.string().default(''),
  billingAddress: z.string().default(''),
  po: z.string().default(''),
  /** Its latest crew when a setup file was made, for a phone that has none of its forms. */
  crew: z.array(z.object({ name: z.string(), company: z.string() })).default([]),
  /** Of its forms' PDFs and e-mails. `null` follows the company. */
  language: baseLanguageSchema.nullable(),
  /** By form type, the contact ids last chosen. They are offered first, and never preselected. */
  lastRecipients: z.record(z.string(), z.array(idSchema)),
  /** By form type, the contact ids that a new form starts with. The first is its To. */
  standingRecipients: z.record(z.string(), z.array(idSchema)),
});
export type JobProject = z.infer<typeof projectSchema>;

/** A form stores a `snapshot` of its To. The project's entry supersedes it unless it was removed. */
export const resolveContact = (
  snapshot: SiteContact | null,
  project: JobProject,
): SiteContact | null => project.contacts.find(({ id }) => id === snapshot?.id) ?? snapshot;

/** What lists and pickers show of a project. */
export const projectRowSchema = filedProjectSchema.extend({
  contactCount: z.number(),
  damaged: z.literal(true).optional(),
});
export type ProjectListing = z.infer<typeof projectRowSchema>;

export const blankProject = (id: string, now: Date): JobProject => ({
  id,
  name: '',
  jobNumber: '',
  siteAddress: '',
  versionVector: {},
  changeStamps: {},
  contacts: [],
  clientCompany: '',
  billingAddress: '',
  po: '',
  crew: [],
  language: null,
  lastRecipients: {},
  standingRecipients: {},
  archived: false,
  createdAt: now.toISOString(),
});
