import { z } from 'zod';
import { baseLanguageSchema, type Message } from '../locale';
import { idSchema, instantSchema, keptPathSchema } from './primitives';

export const signatureSchema = z.object({
  id: idSchema,
  /** The `role` key of the slot that it fills. */
  role: z.string(),
  signerName: z.string(),
  imageUri: keptPathSchema,
  /** Local time with its offset from UTC, so that it prints the same anywhere. */
  signedAt: instantSchema,
  /** That of the pad when it was signed. */
  language: baseLanguageSchema,
  /** The `SignedSection` that it signs. Absent for the form's main part. */
  sectionId: idSchema.optional(),
});
export type Signature = z.infer<typeof signatureSchema>;

/** A place for one signature. */
export interface SignatureSlot {
  /** A stable key, such as `customer`. */
  role: string;
  /** As shown and printed: "Customer", "Received by". */
  roleName: Message;
  /** A crew member's slot takes the signature with this id. Any other takes the one in its role. */
  signatureId?: string;
  /** The crew member's name, and the line printed under it. */
  name?: string;
  detail?: string;
  /** Whose name the pad starts with, where the slot has none. */
  signer?: 'to' | 'from';
  /** Left off the PDF until it is signed. */
  optional?: boolean;
}

/** `signatureId` is chosen when the person is listed, so signing never rewrites the link. */
export const crewMemberSchema = z.object({
  signatureId: idSchema,
  name: z.string(),
  company: z.string(),
});
export type CrewMember = z.infer<typeof crewMemberSchema>;
