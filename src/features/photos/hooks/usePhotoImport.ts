import { useState } from 'react';
import { discardFiles } from '../../../application/keptFiles';
import { useAskUser, useAttempt, useEditorScope, usePickedPaths } from '../../../components';
import { limits } from '../../../domain/limits';
import { useService } from '../../../hooks';
import type { PhotoList } from '../application/AddPhotoUseCase';
import { useDeferredExit } from './useDeferredExit';

type PhotoOrigin = 'camera' | 'library';

export interface PhotoImport {
  isImporting: boolean;
  importPhotos(origin: PhotoOrigin): Promise<void>;
}

const limitDialog = {
  title: 'No room for more photos',
  message: `A form can hold up to ${limits.photos} photos. Remove one to add another.`,
};

/** Opens the camera or the library, and appends each picked image to `list`. */
export function usePhotoImport(list: PhotoList): PhotoImport {
  const { photoSource, files } = useService('core');
  const addPhoto = useService('addPhoto');
  const { saveNow, beforeLeaving } = useEditorScope();
  const getPickedPaths = usePickedPaths();
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const [isImporting, setIsImporting] = useState(false);
  // An editor reopened during the import would lack the later photos, and its save would drop them.
  useDeferredExit(isImporting);

  const pickImages = async (origin: PhotoOrigin): Promise<string[]> => {
    const remainingCount = limits.photos - list.getPhotos().length;
    if (remainingCount <= 0) {
      await ask(limitDialog);
      return [];
    }
    // Android may kill the process while the picker's activity is in the foreground.
    if (!(await saveNow())) {
      throw new Error('Could not save this form first. Free up some storage, then try again.');
    }
    const pick =
      origin === 'camera' ? photoSource.fromCamera() : photoSource.fromLibrary(remainingCount);
    return getPickedPaths(origin, await pick);
  };

  const addImages = async (paths: string[]): Promise<void> => {
    for (const [index, path] of paths.entries()) {
      const subject = paths.length > 1 ? `photo ${index + 1} of ${paths.length}` : 'the photo';
      const result = await attempt(`Could not add ${subject}`, () => addPhoto.execute(path, list));
      if (result === 'limitReached') {
        await ask(limitDialog);
      }
      if (result === 'limitReached' || result === 'declined') {
        break;
      }
    }
    await discardFiles(files, paths);
  };

  const importPhotos = async (origin: PhotoOrigin): Promise<void> => {
    const paths = await attempt('Could not add a photo', () => pickImages(origin));
    if (!paths?.length) {
      return;
    }
    setIsImporting(true);
    const pendingImport = addImages(paths);
    // Preview and E-mail wait for the import, so the PDF has every picked photo.
    const unregisterJob = beforeLeaving(() => pendingImport);
    await pendingImport;
    unregisterJob();
    setIsImporting(false);
  };

  return { isImporting, importPhotos };
}
