import PdfThumbnail from 'react-native-pdf-thumbnail';
import type { PdfPageImages } from '../../application/ports/PdfPageImages';
import { importNativeFile } from './fileTransfer';
import { toFileUri } from './nativePaths';

const jpegQualityPercent = 90;

/** The 216 dpi come from patches/react-native-pdf-thumbnail+1.3.1.patch. */
export const devicePdfPageImages: PdfPageImages = {
  render: async (pdfPath, pageIndex) => {
    const { uri, width, height } = await PdfThumbnail.generate(
      toFileUri(pdfPath),
      pageIndex,
      jpegQualityPercent,
    );
    return { path: await importNativeFile(uri), width, height };
  },
};
