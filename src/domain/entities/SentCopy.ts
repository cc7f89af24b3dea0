import { z } from 'zod';
import { attachedFileSchema } from './AttachedFile';
import { idSchema, instantSchema, keptPathSchema } from './primitives';

/** `enclosed`: the PDF left as part of something else. It keeps its revision, and is not "sent". */
const deliveryStateSchema = z.enum(['pending', 'confirmed', 'withdrawn', 'enclosed']);
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

/** One time that a copy was handed to the mail composer or the share sheet. */
const deliveryAttemptSchema = z.object({
  id: idSchema,
  channel: z.enum(['email', 'share', 'export', 'attachment']),
  state: deliveryStateSchema,
  time: instantSchema,
  recipients: z.array(z.string()),
});
export type DeliveryAttempt = z.infer<typeof deliveryAttemptSchema>;

/** The exact PDF that was handed to the system, stored before it could leave the phone. */
export const sentCopySchema = z.object({
  id: idSchema,
  revision: z.int(),
  /** `null` if the PDF was not kept. */
  pdfUri: keptPathSchema.nullable(),
  pages: z.int(),
  attachments: z.array(attachedFileSchema),
  /** See `getRevisionDigest`. `null` stands for the form's own until `pinPrintedState` runs. */
  revisionDigest: z.string().nullable(),
  /** See `getTrackingDigest`. */
  trackingDigest: z.string(),
  /** What the form's type notes of this PDF's content, such as an invoice's total. */
  summary: z.record(z.string(), z.string()).optional(),
  attempts: z.array(deliveryAttemptSchema),
});
export type SentCopy = z.infer<typeof sentCopySchema>;
