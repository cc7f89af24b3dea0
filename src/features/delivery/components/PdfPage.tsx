import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { RenderedPage } from '../../../application/ports/PdfPageImages';
import { BlankSlate, PushButton, StoredImage, Waiting } from '../../../components';
import { useService } from '../../../hooks';
import { pageRendererToken } from '../application/pageRendererToken';

const letterAspect = 8.5 / 11;

/** One page, drawn when it nears the view. Its image is removed when it leaves. */
export function PdfPage({ pdfPath, index }: { pdfPath: string; index: number }): ReactElement {
  const { renderPage, releasePage } = useService(pageRendererToken);
  const [page, setPage] = useState<RenderedPage>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) {
      return undefined;
    }
    const rendering = renderPage(pdfPath, index);
    rendering.then(setPage, () => setFailed(true));
    return () => {
      rendering.then(releasePage, () => undefined);
    };
  }, [failed, index, pdfPath, releasePage, renderPage]);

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
