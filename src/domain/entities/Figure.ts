import { z } from 'zod';

/** Text that is no valid number, kept as typed with the value held before the typing began. */
const rejectedFigureSchema = z.object({
  typed: z.string(),
  problem: z.string(),
  held: z.number().nullable(),
});
type RejectedFigure = z.infer<typeof rejectedFigureSchema>;

/** What a number field stores. Blank is `null`, never 0. */
export const figureSchema = z.union([z.number(), z.null(), rejectedFigureSchema]);
export type Figure = z.infer<typeof figureSchema>;

export const isRejected = (value: unknown): value is RejectedFigure =>
  typeof value === 'object' && value !== null && 'typed' in value && 'problem' in value;

export const figureValue = (figure: Figure): number | null =>
  isRejected(figure) ? figure.held : figure;
