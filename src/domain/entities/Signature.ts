import { z } from 'zod';
import { idSchema, instantSchema, keptPathSchema } from './primitives';

export const signatureSchema = z.object({
  id: idSchema,
  role: z.string(),
  signerName: z.string(),
  imageUri: keptPathSchema,
  /** Local time with its offset from UTC, so that it prints the same anywhere. */
  signedAt: instantSchema,
});
export type Signature = z.infer<typeof signatureSchema>;

/** A place for one signature. */
export interface SignatureSlot {
  /** As printed: "Customer", "Worker". */
  role: string;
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
