import {
  photoLongEdge,
  photoQuality,
  type PhotoPick,
  type PhotoSource,
} from '../../src/application/ports/PhotoSource';
import { switches } from '../switches';
import type { ByteVault } from './ByteVault';
import { chooseFiles } from './downloads';

/** As the phone's picker does: a large image shrinks, a PNG stays one, and the rest pass untouched. */
async function resized(file: File): Promise<Blob> {
  const image = await createImageBitmap(file).catch(() => undefined);
  const scale = image ? photoLongEdge / Math.max(image.width, image.height) : 1;
  if (!image || scale >= 1) {
    return file;
  }
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale) || 1,
    Math.round(image.height * scale) || 1,
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({
    type: file.type === 'image/png' ? file.type : 'image/jpeg',
    quality: photoQuality,
  });
}

export function browserPhotos(files: ByteVault): PhotoSource {
  const pick = async (most: number): Promise<PhotoPick> => {
    const chosen = (await chooseFiles('image/*', most > 1)).slice(0, most);
    const paths = await Promise.all(
      chosen.map(async file => files.takeIn(await resized(file), 'jpg')),
    );
    return paths.length > 0 ? { outcome: 'picked', paths } : { outcome: 'cancelled' };
  };
  return {
    fromCamera: async () => (switches.denyCamera ? { outcome: 'denied' } : pick(1)),
    fromLibrary: pick,
    openSettings: async () => document.getElementById('denyCamera')?.focus(),
  };
}
