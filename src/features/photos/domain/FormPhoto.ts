import { z } from 'zod';
import { keptPathSchema } from '../../../domain/entities/primitives';
import type { PdfBlock } from '../../../domain/PdfBlock';

export const formPhotoSchema = z.object({
  /** An upright JPEG with no metadata, relative to the documents directory. */
  uri: keptPathSchema,
  caption: z.string(),
  /** Pixel dimensions, stored so that page layout needs no file access. */
  width: z.int().positive(),
  height: z.int().positive(),
});
export type FormPhoto = z.infer<typeof formPhotoSchema>;

export const getPhotoTitle = (index: number): string => `Photo ${index + 1}`;

export function buildPhotoBlock(photos: FormPhoto[]): PdfBlock {
  return {
    kind: 'figures',
    title: 'Photos',
    perPage: 2,
    figures: photos.map((photo, index) => ({
      image: { path: photo.uri, width: photo.width, height: photo.height },
      heading: getPhotoTitle(index),
      caption: photo.caption,
    })),
  };
}
