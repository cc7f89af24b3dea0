import { z } from 'zod';
import type { Drawing } from '../../../domain/Drawing';
import { keptPathSchema } from '../../../domain/entities/primitives';
import type { PdfBlock } from '../../../domain/PdfBlock';
import { buildMarkDrawing, inkMarksSchema } from '../../ink/domain';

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

export const getPhotoTitle = (index: number): string => `Photo ${index + 1}`;

export const buildPhotoOverlay = ({ marks, width, height }: FormPhoto): Drawing =>
  buildMarkDrawing(marks, { width, height });

export function buildPhotoBlock(photos: FormPhoto[]): PdfBlock {
  return {
    kind: 'figures',
    title: 'Photos',
    perPage: 2,
    figures: photos.map((photo, index) => ({
      image: { path: photo.uri, width: photo.width, height: photo.height },
      drawing: buildPhotoOverlay(photo),
      heading: getPhotoTitle(index),
      caption: photo.caption,
    })),
  };
}
