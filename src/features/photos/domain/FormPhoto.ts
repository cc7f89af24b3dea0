import { msg } from '@lingui/core/macro';
import type { Drawing } from '../../../domain/Drawing';
import type { FormPhoto } from '../../../domain/entities/FormPhoto';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { limits } from '../../../domain/limits';
import { formatTimestampWithOffset, type Locale } from '../../../domain/locale';
import type { PdfBlock } from '../../../domain/PdfBlock';
import { joinParts } from '../../../domain/services/text';
import { buildMarkDrawing } from '../../ink/domain';

export type { FormPhoto };

export type PhotoTimestamp = NonNullable<FormPhoto['timestamp']>;
export type PhotoOrigin = PhotoTimestamp['origin'];

export const getMaxPhotoCount = ({ maxPhotoCount }: FormDefinition): number =>
  maxPhotoCount ?? limits.photos;

/** The picker does not report when a library photo was taken, so it says "Added". */
export function formatPhotoTimestamp({ timestamp }: FormPhoto, locale: Locale): string {
  if (!timestamp) {
    return '';
  }
  const time = formatTimestampWithOffset(timestamp.time, locale);
  return locale.t(
    timestamp.origin === 'camera'
      ? msg({ message: `Taken ${time}`, context: 'photo' })
      : msg({ message: `Added ${time}`, context: 'photo' }),
  );
}

export const getPhotoTitle = (index: number, { t }: Locale): string =>
  t(msg`Photo ${{ photoNumber: index + 1 }}`);

export const buildPhotoOverlay = ({ marks, width, height }: FormPhoto): Drawing =>
  buildMarkDrawing(marks, { width, height });

export function buildPhotoBlock(photos: FormPhoto[], locale: Locale): PdfBlock {
  return {
    kind: 'figures',
    title: locale.t(msg`Photos`),
    captionLineCount: 2,
    figures: photos.map((photo, index) => ({
      image: { path: photo.uri, width: photo.width, height: photo.height },
      drawing: buildPhotoOverlay(photo),
      heading: joinParts([getPhotoTitle(index, locale), formatPhotoTimestamp(photo, locale)]),
      caption: photo.caption,
    })),
  };
}
