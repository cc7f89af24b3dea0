import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { discardFiles } from '../../../application/keptFiles';
import type { RenderedPage } from '../../../application/ports/PdfPageImages';
import { BlankSlate, PushButton, StoredImage, Waiting } from '../../../components';
import { useService } from '../../../hooks';

const letterAspect = 8.5 / 11;

/** One page, drawn when it nears the view. Its image is removed when it leaves. */
export function PdfPage({ pdfPath, index }: { pdfPath: string; index: number }): ReactElement {
  const { pdfPageImages, files } = useService('core');
  const [page, setPage] = useState<RenderedPage>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) {
      return undefined;
    }
    const rendering = pdfPageImages.render(pdfPath, index);
    rendering.then(setPage, () => setFailed(true));
    return () => {
      rendering.then(
        ({ path }) => discardFiles(files, [path]),
        () => undefined,
      );
    };
  }, [failed, files, index, pdfPageImages, pdfPath]);

  return (
    <View
      className="mx-3 mt-3 border border-border bg-card"
      style={{ aspectRatio: page ? page.width / page.height : letterAspect }}
    >
      {page ? (
        <StoredImage
          path={page.path}
          name={`Page ${index + 1}`}
          fullResolution
          className="flex-1"
        />
      ) : failed ? (
        <BlankSlate icon={TriangleAlert} text={`Could not show page ${index + 1}.`}>
          <PushButton label="Retry" onPress={() => setFailed(false)} />
        </BlankSlate>
      ) : (
        <Waiting />
      )}
    </View>
  );
}
