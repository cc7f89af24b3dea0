import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { baseLanguageSchema, type Message } from '../locale';
import { attachedFileSchema } from './AttachedFile';
import { letterheadSchema } from './Company';
import { retiredRevisionSchema } from './DeletionRecord';
import { formConflictSchema } from './FormConflict';
import { formPhotoSchema } from './FormPhoto';
import { signedWordingSchema } from './FormText';
import { formVersionSchema } from './FormVersion';
import { contactSchema, projectHeadingSchema } from './JobProject';
import { daySchema, idSchema, instantSchema } from './primitives';
import { sentCopySchema } from './SentCopy';
import { signatureSchema } from './Signature';
import { changeHistoryShape } from './VersionVector';

export const formStatusSchema = z.enum(['draft', 'signed', 'sent']);
export type FormStatus = z.infer<typeof formStatusSchema>;

export const statusNames: Record<FormStatus, Message> = {
  draft: msg`Draft`,
  signed: msg`Signed`,
  sent: msg`Sent`,
};

const printedDetailsSchema = z.object({
  letterhead: letterheadSchema,
  project: projectHeadingSchema,
  to: contactSchema.nullable(),
});
/** What a form prints of the company and the project. */
export type PrintedDetails = z.infer<typeof printedDetailsSchema>;

/** The part that every type shares. `data` is checked by the type's own schema. */
export const formShellSchema = z.object({
  id: idSchema,
  type: z.string(),
  number: z.string(),
  /** The counter's value inside `number`. */
  sequence: z.int().positive(),
  /** The key of the counter that issued `number`. Blank stands for `type`. */
  series: z.string().default(''),
  /** Another form on this phone has `number`, and the user has not accepted that. */
  hasDuplicateNumber: z.boolean().default(false),
  acceptedDuplicateNumber: z.string().default(''),
  /** The result of `computeRevision` at the last save. */
  revision: z.int(),
  projectId: idSchema,
  date: daySchema,
  to: contactSchema.nullable(),
  from: z.string(),
  /** Ids of the project's contacts. */
  copyTo: z.array(idSchema),
  /** False if `copyTo` may hold people whom the user did not choose. */
  isCopyToConfirmed: z.boolean(),
  /** The symbol that the form was made with. `null` until `pinPrintedState` runs. */
  currency: z.string().nullable(),
  status: formStatusSchema,
  /** Of this form's PDF and e-mail. `null` follows the project. */
  language: baseLanguageSchema.nullable(),
  signatures: z.array(signatureSchema),
  /** Empty until the first signature. */
  signedWording: signedWordingSchema,
  data: z.unknown(),
  photos: z.array(formPhotoSchema),
  attachments: z.array(attachedFileSchema),
  /** What a signed or sent form prints, whatever changes later. `null` in Draft. */
  frozen: printedDetailsSchema
    .extend({
      /** Signed before any company was set, and not sent: it prints the company's first letterhead. */
      isLetterheadProvisional: z.boolean(),
    })
    .nullable(),
  /** The ids of the review items that the user last accepted. */
  acceptedReview: z.array(z.string()),
  voidedOn: daySchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  ...changeHistoryShape,
  conflicts: z.array(formConflictSchema).default([]),
  retiredRevisions: z.array(retiredRevisionSchema).default([]),
  /** `sentAt` and `sentTo` describe the delivery that made the form Sent. */
  sentAt: instantSchema.nullable(),
  sentTo: z.array(z.string()),
  sentCopies: z.array(sentCopySchema),
  versions: z.array(formVersionSchema),
});

export type FieldForm<Data = unknown> = Omit<z.infer<typeof formShellSchema>, 'data'> & {
  data: Data;
};

/** The fields that the editor shows. */
export type FormEdits<Data = unknown> = Pick<
  FieldForm<Data>,
  'date' | 'to' | 'from' | 'copyTo' | 'photos' | 'attachments' | 'data'
>;

export const getFormEdits = <Data>({
  date,
  to,
  from,
  copyTo,
  photos,
  attachments,
  data,
}: FormEdits<Data>): FormEdits<Data> => ({ date, to, from, copyTo, photos, attachments, data });
