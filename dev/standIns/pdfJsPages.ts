import { getDocument, GlobalWorkerOptions, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import type { PdfPageImages } from '../../src/application/ports/PdfPageImages';
import type { ByteVault } from './ByteVault';

export async function pdfJsPages(files: ByteVault): Promise<PdfPageImages> {
  GlobalWorkerOptions.workerSrc = workerUrl;
  const worker = new PDFWorker();
  await worker.promise;
  return {
    render: async (pdfPath, index) => {
      const pdf = await getDocument({ data: await files.readBytes(pdfPath), worker }).promise;
      try {
        const page = await pdf.getPage(index + 1);
        const viewport = page.getViewport({ scale: 3 });
        const size = { width: Math.round(viewport.width), height: Math.round(viewport.height) };
        const canvas = Object.assign(document.createElement('canvas'), size);
        await page.render({ canvas, viewport }).promise;
        const image = await new Promise<Blob>((resolve, reject) =>
          canvas.toBlob(
            blob => (blob ? resolve(blob) : reject(new Error('The page is empty.'))),
            'image/jpeg',
            0.9,
          ),
        );
        return { path: await files.takeIn(image, 'jpg'), ...size };
      } finally {
        await pdf.destroy();
      }
    },
  };
}
