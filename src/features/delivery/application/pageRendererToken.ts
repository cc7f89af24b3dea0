import { discardFiles } from '../../../application/keptFiles';
import type { RenderedPage } from '../../../application/ports/PdfPageImages';
import { createServiceToken } from '../../../application/ServiceToken';

/** Renders a PDF's pages to temporary images for the viewer. */
export const pageRendererToken = createServiceToken('pageRenderer', ({ pdfPageImages, files }) => ({
  renderPage: (pdfPath: string, index: number) => pdfPageImages.render(pdfPath, index),
  releasePage: ({ path }: RenderedPage) => discardFiles(files, [path]),
}));
