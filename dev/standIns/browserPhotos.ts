import {
  photoLongEdge,
  photoQuality,
  type LibraryOptions,
  type PhotoPick,
  type PhotoSource,
} from '../../src/application/ports/PhotoSource';
import { switches } from '../switches';
import type { ByteVault } from './ByteVault';
import { chooseFiles } from './downloads';

const jpegMarkers = { start: 0xffd8, jfif: 0xffe0, exif: 0xffe1 };

/** Separates a JPEG's EXIF segment from the rest. `exif` is empty for any other file. */
async function splitExifSegment(file: Blob): Promise<{ exif: Blob; image: Blob }> {
  const view = new DataView(await file.arrayBuffer());
  const readUint16 = (offset: number): number =>
    offset + 2 <= view.byteLength ? view.getUint16(offset) : 0;
  const getSegmentEnd = (offset: number): number => offset + 2 + readUint16(offset + 2);

  const start = readUint16(2) === jpegMarkers.jfif ? getSegmentEnd(2) : 2;
  if (readUint16(0) !== jpegMarkers.start || readUint16(start) !== jpegMarkers.exif) {
    return { exif: new Blob(), image: file };
  }
  const end = getSegmentEnd(start);
  return { exif: file.slice(start, end), image: new Blob([file.slice(0, start), file.slice(end)]) };
}

/**
 * Resizes as the Android picker does: a PNG stays a PNG, a JPEG keeps its EXIF segment and its
 * unrotated pixels, and a small or undecodable file is returned unchanged.
 */
async function resizeImage(file: File): Promise<Blob> {
  const { exif, image } = await splitExifSegment(file);
  const bitmap = await createImageBitmap(image).catch(() => undefined);
  const scale = bitmap ? photoLongEdge / Math.max(bitmap.width, bitmap.height) : 1;
  if (!bitmap || scale >= 1) {
    return file;
  }
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale) || 1,
    Math.round(bitmap.height * scale) || 1,
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const encoded = await canvas.convertToBlob({
    type: file.type === 'image/png' ? file.type : 'image/jpeg',
    quality: photoQuality,
  });
  return new Blob([encoded.slice(0, 2), exif, encoded.slice(2)]);
}

export function browserPhotos(files: ByteVault): PhotoSource {
  const pickImages = async (
    maxCount: number,
    { keepOriginal }: LibraryOptions = {},
  ): Promise<PhotoPick> => {
    // Like Android's fallback document picker, a file chooser cannot cap a multiple selection.
    const selectedFiles = await chooseFiles('image/*', maxCount > 1);
    const paths = await Promise.all(
      selectedFiles.map(async file =>
        files.takeIn(keepOriginal ? file : await resizeImage(file), 'jpg'),
      ),
    );
    return paths.length > 0
      ? { outcome: 'picked', paths, failedCount: 0 }
      : { outcome: 'cancelled' };
  };
  return {
    fromCamera: async () => (switches.denyCamera ? { outcome: 'denied' } : pickImages(1)),
    fromLibrary: pickImages,
    openSettings: async () => document.getElementById('denyCamera')?.focus(),
  };
}
