import { z } from 'zod';
import { billingSummarySchema } from './BillingSummary';
import { formStatusSchema } from './FieldForm';
import { formTextSchema } from './FormText';

const titlePartSchema = z.union([...formTextSchema.options, z.object({ data: z.unknown() })]);
const listTitleSchema = z.union([...titlePartSchema.options, z.array(titlePartSchema)]);
/** Text, or `data` for the type's `formatTitleData`. */
export type TitlePart = z.infer<typeof titlePartSchema>;
/** One part, or several that show with a dot between them. */
export type ListTitle = z.infer<typeof listTitleSchema>;

/** What lists show of a form. It can always be rebuilt from the form. */
export const formRowSchema = z.object({
  id: z.string(),
  type: z.string(),
  /** A key of the definition's `kinds.names`, such as `invoice`. */
  kind: z.string().optional(),
  number: z.string(),
  sequence: z.number(),
  /** Absent if it equals `type`. */
  series: z.string().optional(),
  hasDuplicateNumber: z.literal(true).optional(),
  hasConflict: z.literal(true).optional(),
  revision: z.number(),
  projectId: z.string(),
  date: z.string(),
  status: formStatusSchema,
  title: listTitleSchema,
  createdAt: z.string(),
  sentAt: z.string().optional(),
  /** The local day of the first signature, while `status` is `signed`. */
  signedOn: z.string().optional(),
  /** Present on a priced form whose billing is tracked. */
  billing: billingSummarySchema.optional(),
  /** Present once a crew has begun to sign. */
  progress: z.object({ signedCount: z.number(), slotCount: z.number() }).optional(),
  /** Present on a form that asks for an answer, once it is sent or answered. */
  followUp: z.object({ isAnswered: z.boolean(), neededBy: z.string().nullable() }).optional(),
  isVoid: z.literal(true).optional(),
  /** Set by a migration, until the row is rebuilt from its record. */
  isStale: z.literal(true).optional(),
  /** The block of the search index that holds the form as it is now. Every save removes it. */
  searchBlock: z.int().nonnegative().optional(),
  damaged: z.literal(true).optional(),
});
export type FormRow = z.infer<typeof formRowSchema>;
