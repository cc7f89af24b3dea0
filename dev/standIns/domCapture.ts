import { fromByteArray } from 'base64-js';
import { domToBlob } from 'modern-screenshot';
import boldUrl from '../../assets/fonts/Inter-Bold.ttf?url';
import regularUrl from '../../assets/fonts/Inter-Regular.ttf?url';
import type { ViewCapture } from '../../src/application/ports/ViewCapture';
import { typefaces } from '../../src/theme';
import type { ByteVault } from './ByteVault';

async function fontFace(family: string, url: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
  return `@font-face{font-family:${family};src:url(data:font/ttf;base64,${fromByteArray(bytes)})}`;
}

export async function domCapture(files: ByteVault): Promise<ViewCapture> {
  const faces = await Promise.all([
    fontFace(typefaces.regular, regularUrl),
    fontFace(typefaces.bold, boldUrl),
  ]);
  return {
    capture: async (view, format) => {
      const image = await domToBlob(view as HTMLElement, {
        scale: devicePixelRatio,
        font: { cssText: faces.join('') },
        ...(format.format === 'jpg'
          ? { type: 'image/jpeg', quality: format.quality }
          : { type: 'image/png' }),
      });
      return files.takeIn(image, format.format);
    },
  };
}
