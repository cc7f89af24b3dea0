import { z } from 'zod';

/** What a list row holds of a priced form, so that money is counted without reading any form. */
export const billingSummarySchema = z.object({
  /** `open` has no state to show. `accepted` is a quote's `unbilled`. */
  stage: z.enum(['open', 'unbilled', 'accepted', 'declined', 'billedElsewhere', 'owed', 'paid']),
  /** In decimal digits. Absent while `stage` is `open`, so that typing a draft rewrites no row. */
  amounts: z.object({ currency: z.string(), total: z.string(), balance: z.string() }).optional(),
  /** The last day on which an owed invoice is not overdue. */
  dueDate: z.string().optional(),
  /** The forms that an invoice bills, unless it is void. */
  sourceIds: z.array(z.string()).optional(),
  paymentIds: z.array(z.string()).optional(),
  paymentDates: z.array(z.string()).optional(),
});
export type BillingSummary = z.infer<typeof billingSummarySchema>;
