import { randomUUID } from 'node:crypto';
import type { FakeDevice } from './fakeDevice';
import { encodeImage } from './images';
import { formatFileUri, parseFileUri } from './MemoryFileSystem';
import { createNativeError, defineAsyncMethods } from './nativeCalls';

/** Set by the library's patch. */
const renderScale = 3;

/** Finds only page objects that are uncompressed, as the app writes them. */
function readPageSizes(pdf: string) {
  return [...pdf.matchAll(/\/MediaBox\s*\[0 0 ([\d.]+) ([\d.]+)\]/g)].map(([, width, height]) => ({
    width: Math.trunc(Number(width) * renderScale),
    height: Math.trunc(Number(height) * renderScale),
  }));
}

/** react-native-pdf-thumbnail: PdfThumbnail.swift and PdfThumbnailModule.kt. */
export function createPdfThumbnailModule(device: FakeDevice) {
  const { fileSystem, directories } = device;

  return defineAsyncMethods(device, {
    generate(uri, pageIndex) {
      const pdf = fileSystem.readFile(parseFileUri(uri)).toString('latin1');
      if (!pdf.startsWith('%PDF-') || !pdf.trimEnd().endsWith('%%EOF')) {
        throw createNativeError('INTERNAL_ERROR', `File ${uri} is not a complete PDF`);
      }
      const pageSizes = readPageSizes(pdf);
      const size = pageSizes[pageIndex];
      if (!size) {
        throw createNativeError(
          'INVALID_PAGE',
          `Page number ${pageIndex} is invalid, file has ${pageSizes.length} pages`,
        );
      }
      const path = `${directories.caches}/thumbnail-${pageIndex}-${randomUUID()}.jpg`;
      fileSystem.writeFile(path, encodeImage('jpg', size));
      return { uri: formatFileUri(path), ...size };
    },
  });
}
