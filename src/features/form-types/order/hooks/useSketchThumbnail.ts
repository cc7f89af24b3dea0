import { useCallback, useEffect, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { discardFiles } from '../../../../application/keptFiles';
import { TurnQueue } from '../../../../application/TurnQueue';
import { useEditorScope } from '../../../../components';
import type { FormEdits } from '../../../../domain/entities/FieldForm';
import { useService } from '../../../../hooks';
import {
  canUseThumbnail,
  isThumbnailMissing,
  renderThumbnail,
  saveThumbnail,
  type SketchThumbnail,
} from '../application/sketchThumbnail';
import type { OrderData } from '../domain/OrderData';

/** Renders a missing `sketchUri` when the user leaves the sketch or the editor. */
export function useSketchThumbnail(isSketchOpen: boolean): void {
  const core = useService('core');
  const { formId, beforeLeaving } = useEditorScope();
  const { getValues, setValue } = useFormContext<FormEdits<OrderData>>();
  const [queue] = useState(() => new TurnQueue());
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const attachThumbnail = useCallback(
    async (thumbnail: SketchThumbnail): Promise<boolean> => {
      if (!isMounted.current) {
        // Saving a closed editor's fields would overwrite edits made since the form was reopened.
        return saveThumbnail(core, formId, thumbnail);
      }
      const isUsable = canUseThumbnail(getValues('data'), thumbnail);
      if (isUsable) {
        setValue('data.sketchUri', thumbnail.path);
      }
      return isUsable;
    },
    [core, formId, getValues, setValue],
  );

  const updateThumbnail = useCallback(
    () =>
      queue.run(async () => {
        const data = getValues('data');
        if (isThumbnailMissing(data)) {
          const thumbnail = await renderThumbnail(core, data.sketchStrokes);
          if (!(await attachThumbnail(thumbnail))) {
            await discardFiles(core.files, [thumbnail.path]);
          }
        }
      }),
    [attachThumbnail, core, getValues, queue],
  );

  useEffect(() => beforeLeaving(updateThumbnail), [beforeLeaving, updateThumbnail]);

  useEffect(() => {
    if (!isSketchOpen) {
      // A failure loses nothing: the PDF prints from the marks, and the next exit retries.
      updateThumbnail().catch(() => undefined);
    }
  }, [isSketchOpen, updateThumbnail]);
}
