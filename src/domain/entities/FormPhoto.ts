import { z } from 'zod';
import { inkMarksSchema } from './InkMark';
import { instantSchema, keptPathSchema } from './primitives';

export const formPhotoSchema = z.object({
  /** An upright JPEG with no metadata, relative to the documents directory. */
  uri: keptPathSchema,
  caption: z.string(),
  /** Pixel dimensions, stored so that page layout needs no file access. */
  width: z.int().positive(),
  height: z.int().positive(),
  /** In the photo's pixel coordinates. Marks are an overlay and never modify the file. */
  marks: inkMarksSchema,
  /** When it was taken or, from the library, added. `null` on a photo from format 1. */
  timestamp: z
    .object({ origin: z.enum(['camera', 'library']), time: instantSchema })
    .nullable()
    .default(null),
});
export type FormPhoto = z.infer<typeof formPhotoSchema>;
