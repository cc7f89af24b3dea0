import { z } from 'zod';

const builtInTextSchema = z.object({ key: z.string() });
/** An entry of a `Vocabulary`, shown in the language in use. */
export type BuiltInText = z.infer<typeof builtInTextSchema>;

export const formTextSchema = z.union([z.string(), builtInTextSchema]);
/** Typed text, which is never translated, or built-in text that the user has not edited. */
export type FormText = z.infer<typeof formTextSchema>;

export const isBuiltInText = (value: unknown): value is BuiltInText =>
  typeof value === 'object' && value !== null && 'key' in value;

/** By key and then by language, the words that a form's signers saw. */
export const signedWordingSchema = z.record(z.string(), z.record(z.string(), z.string()));
export type SignedWording = z.infer<typeof signedWordingSchema>;
