import { z } from 'zod';
import { inkMarksSchema } from './InkMark';
import { keptPathSchema } from './primitives';

export const formPhotoSchema = z.object({
  /** An upright JPEG with no metadata, relative to the documents directory. */
  uri: keptPathSchema,
  caption: z.string(),
  /** Pixel dimensions, stored so that page layout needs no file access. */
  width: z.int().positive(),
  height: z.int().positive(),
  /** In the photo's pixel coordinates. Marks are an overlay and never modify the file. */
  marks: inkMarksSchema,
});
export type FormPhoto = z.infer<typeof formPhotoSchema>;
