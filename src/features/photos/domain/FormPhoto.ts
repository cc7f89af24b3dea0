import { msg } from '@lingui/core/macro';
import type { Drawing } from '../../../domain/Drawing';
import type { FormPhoto } from '../../../domain/entities/FormPhoto';
import type { Locale } from '../../../domain/locale';
import type { PdfBlock } from '../../../domain/PdfBlock';
import { buildMarkDrawing } from '../../ink/domain';

export type { FormPhoto };

export const getPhotoTitle = (index: number, { t }: Locale): string =>
  t(msg`Photo ${{ photoNumber: index + 1 }}`);

export const buildPhotoOverlay = ({ marks, width, height }: FormPhoto): Drawing =>
  buildMarkDrawing(marks, { width, height });

export function buildPhotoBlock(photos: FormPhoto[], locale: Locale): PdfBlock {
  return {
    kind: 'figures',
    title: locale.t(msg`Photos`),
    perPage: 2,
    figures: photos.map((photo, index) => ({
      image: { path: photo.uri, width: photo.width, height: photo.height },
      drawing: buildPhotoOverlay(photo),
      heading: getPhotoTitle(index, locale),
      caption: photo.caption,
    })),
  };
}
