import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { formSessionsToken, photoSourceToken } from '../../../application/sharedTokens';
import {
  useAskUser,
  useAttempt,
  useEditorScope,
  useFormPrompts,
  usePickedPaths,
} from '../../../components';
import { useLocale, useService } from '../../../hooks';
import { addPhotoToken } from '../application/AddPhotoUseCase';
import { getMaxPhotoCount, type PhotoOrigin } from '../domain/FormPhoto';

export interface PhotoImport {
  isImporting: boolean;
  maxPhotoCount: number;
  importPhotos(origin: PhotoOrigin): Promise<void>;
}

/** Opens the camera or the library, and adds each picked image to the form. */
export function usePhotoImport(): PhotoImport {
  const { t } = useLocale();
  const photoSource = useService(photoSourceToken);
  const sessions = useService(formSessionsToken);
  const addPhoto = useService(addPhotoToken);
  const { formId, session } = useEditorScope();
  const prompts = useFormPrompts();
  const getPickedPaths = usePickedPaths();
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const [isImporting, setIsImporting] = useState(false);
  const maxPhotoCount = getMaxPhotoCount(session.getState().definition);

  const reportLimit = (): Promise<boolean> =>
    ask({
      title: t(msg`No room for more photos`),
      message: t(msg`This form can hold up to ${maxPhotoCount} photos. Remove one to add another.`),
    });

  const pickImages = async (origin: PhotoOrigin): Promise<string[]> => {
    const remainingCount = maxPhotoCount - session.getState().form.photos.length;
    if (remainingCount <= 0) {
      await reportLimit();
      return [];
    }
    // Android may kill the process while the picker's activity is in the foreground.
    await sessions.saveChanges();
    const pick =
      origin === 'camera' ? photoSource.fromCamera() : photoSource.fromLibrary(remainingCount);
    return getPickedPaths(origin, await pick);
  };

  const addImages = async (paths: string[], origin: PhotoOrigin): Promise<void> => {
    for (const [index, path] of paths.entries()) {
      const failureTitle =
        paths.length > 1
          ? t(
              msg`Could not add photo ${{ photoNumber: index + 1 }} of ${{ photoCount: paths.length }}`,
            )
          : t(msg`Could not add the photo`);
      const result = await attempt(failureTitle, () =>
        addPhoto.execute(formId, path, prompts, origin),
      );
      if (result === 'limitReached') {
        await reportLimit();
      }
      if (result === 'limitReached' || result === 'declined') {
        break;
      }
    }
    await addPhoto.discardPicks(paths);
  };

  const importPhotos = async (origin: PhotoOrigin): Promise<void> => {
    const paths = await attempt(t(msg`Could not add a photo`), () => pickImages(origin));
    if (!paths?.length) {
      return;
    }
    setIsImporting(true);
    // The session is retained, so the import goes on if the editor is closed.
    await sessions.runInSession(formId, () => session.runTask(() => addImages(paths, origin)));
    setIsImporting(false);
  };

  return { isImporting, maxPhotoCount, importPhotos };
}
