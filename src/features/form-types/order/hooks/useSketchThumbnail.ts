import { useEffect } from 'react';
import { useEditorScope } from '../../../../components';
import { useService } from '../../../../hooks';
import { updateSketchThumbnailToken } from '../application/UpdateSketchThumbnailUseCase';

/** Renders a missing `sketchUri` when the editor opens, and when the user leaves the sketch. */
export function useSketchThumbnail(isSketchOpen: boolean): void {
  const updateThumbnail = useService(updateSketchThumbnailToken);
  const { formId } = useEditorScope();
  useEffect(() => {
    // A failure loses nothing: the PDF prints from the marks, and the next visit retries.
    const renderThumbnail = (): void => {
      updateThumbnail.execute(formId).catch(() => undefined);
    };
    if (isSketchOpen) {
      return renderThumbnail;
    }
    renderThumbnail();
    return undefined;
  }, [formId, isSketchOpen, updateThumbnail]);
}
