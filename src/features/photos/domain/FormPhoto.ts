import type { Drawing } from '../../../domain/Drawing';
import type { FormPhoto } from '../../../domain/entities/FormPhoto';
import type { PdfBlock } from '../../../domain/PdfBlock';
import { buildMarkDrawing } from '../../ink/domain';

export type { FormPhoto };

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
