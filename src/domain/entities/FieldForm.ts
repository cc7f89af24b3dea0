import { z } from 'zod';
import { letterheadSchema } from './Company';
import { contactSchema, projectHeadingSchema } from './JobProject';
import { daySchema, idSchema, instantSchema, keptPathSchema } from './primitives';
import { signatureSchema } from './Signature';

export const formStatusSchema = z.enum(['draft', 'signed', 'sent']);
export type FormStatus = z.infer<typeof formStatusSchema>;
export const statusNames: Record<FormStatus, string> = {
  draft: 'Draft',
  signed: 'Signed',
  sent: 'Sent',
};

/** The exact PDF that went out. */
const sentCopySchema = z.object({
  id: idSchema,
  sentAt: instantSchema,
  sentTo: z.array(z.string()),
  revision: z.int(),
  pdfUri: keptPathSchema,
  pages: z.int(),
});
export type SentCopy = z.infer<typeof sentCopySchema>;

/** A state of the form that a restore set aside: its record as a JSON file, and the files it needs. */
const otherVersionSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  recordUri: keptPathSchema,
  files: z.array(keptPathSchema),
});
export type OtherVersion = z.infer<typeof otherVersionSchema>;

/** The part that every type shares. `data` is checked by the type's own schema. */
export const formShellSchema = z.object({
  id: idSchema,
  type: z.string(),
  number: z.string(),
  /** The counter's value inside `number`. */
  sequence: z.int().positive(),
  revision: z.int(),
  projectId: idSchema,
  date: daySchema,
  to: contactSchema.nullable(),
  from: z.string(),
  /** Ids of the project's contacts. */
  copyTo: z.array(idSchema),
  status: formStatusSchema,
  signatures: z.array(signatureSchema),
  data: z.unknown(),
  /** What a signed or sent form prints, whatever changes later. */
  frozen: z
    .object({
      letterhead: letterheadSchema,
      project: projectHeadingSchema,
      to: contactSchema.nullable(),
    })
    .nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  sentAt: instantSchema.nullable(),
  sentTo: z.array(z.string()),
  /** Set by Share, and cleared by any change to what the form prints. */
  sharedAt: instantSchema.nullable(),
  sentCopies: z.array(sentCopySchema),
  otherVersions: z.array(otherVersionSchema),
});

export type FieldForm<Data = unknown> = Omit<z.infer<typeof formShellSchema>, 'data'> & {
  data: Data;
};

/** The fields that the editor holds. */
export type FormEdits<Data = unknown> = Pick<
  FieldForm<Data>,
  'date' | 'to' | 'from' | 'copyTo' | 'data'
>;

export const editsOf = <Data>({
  date,
  to,
  from,
  copyTo,
  data,
}: FormEdits<Data>): FormEdits<Data> => ({ date, to, from, copyTo, data });
