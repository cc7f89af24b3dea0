import { z } from 'zod';

const colourSchema = z.enum(['black', 'red', 'blue']);
export type InkColour = z.infer<typeof colourSchema>;

const pointSchema = z.object({ x: z.number(), y: z.number() });

const penMarkSchema = z.object({
  kind: z.literal('pen'),
  colour: colourSchema,
  /** An SVG point list, `x,y x,y`. The editor copies and compares a string faster than an array. */
  points: z.string().regex(/^\d+(?:\.\d+)?,\d+(?:\.\d+)?(?: \d+(?:\.\d+)?,\d+(?:\.\d+)?)*$/),
});

const lineMarkSchema = z.object({
  kind: z.enum(['line', 'arrow']),
  colour: colourSchema,
  start: pointSchema,
  /** An arrow's tip. */
  end: pointSchema,
});

const labelMarkSchema = z.object({
  kind: z.literal('label'),
  colour: colourSchema,
  centre: pointSchema,
  text: z.string(),
});

/** The stored form of a drawing: its marks in drawing order, in sheet coordinates. */
export const inkMarksSchema = z.array(
  z.discriminatedUnion('kind', [penMarkSchema, lineMarkSchema, labelMarkSchema]),
);

export type PenMark = z.infer<typeof penMarkSchema>;
export type LineMark = z.infer<typeof lineMarkSchema>;
export type LabelMark = z.infer<typeof labelMarkSchema>;
export type InkMark = PenMark | LineMark | LabelMark;
