import { msg } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { RenderedPage } from '../../../application/ports/PdfPageImages';
import { BlankSlate, PushButton, StoredImage, Waiting } from '../../../components';
import { useLocale, useService } from '../../../hooks';
import { pageRendererToken } from '../application/pageRendererToken';

const letterAspect = 8.5 / 11;

/** One page, drawn when it nears the view. Its image is removed when it leaves. */
export function PdfPage({ pdfPath, index }: { pdfPath: string; index: number }): ReactElement {
  const { t } = useLocale();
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
          name={t(msg`Page ${{ pageNumber: index + 1 }}`)}
          fullResolution
          className="flex-1"
        />
      ) : failed ? (
        <BlankSlate
          icon={TriangleAlert}
          text={t(msg`Could not show page ${{ pageNumber: index + 1 }}.`)}
        >
          <PushButton label={t(msg`Retry`)} onPress={() => setFailed(false)} />
        </BlankSlate>
      ) : (
        <Waiting />
      )}
    </View>
  );
}
