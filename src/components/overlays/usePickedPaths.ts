import { useCallback } from 'react';
import type { PhotoPick } from '../../application/ports/PhotoSource';
import { countText } from '../../domain/services/text';
import { photoSourceToken } from '../../application/sharedTokens';
import { useService } from '../../hooks';
import { useAskUser } from './DialogHost';

const wording = {
  camera: {
    denied: {
      title: 'Camera access is off',
      message:
        'Triplicate needs the camera to take a photo for this form. You can allow it in Settings. The rest of the form still works.',
    },
    unavailable: {
      title: 'No camera',
      message:
        'This device has no camera that Triplicate can use. Choose a photo from the library instead.',
    },
  },
  library: {
    denied: {
      title: 'Photo access is off',
      message: 'Triplicate needs access to your photos to add one. You can allow it in Settings.',
    },
    unavailable: {
      title: 'No photo library',
      message: 'This device has no photo library that Triplicate can open.',
    },
  },
};

function describeFailedPhotos(failedCount: number): { title: string; message: string } {
  return {
    title: `${countText(failedCount, 'photo')} could not be loaded`,
    message:
      'A photo kept in iCloud or another online library needs a connection. Pick it again when you are online.',
  };
}

/** Returns a pick's paths, after a dialog for denied access or for photos that failed to load. */
export function usePickedPaths(): (
  from: keyof typeof wording,
  pick: PhotoPick,
) => Promise<string[]> {
  const photoSource = useService(photoSourceToken);
  const ask = useAskUser();
  return useCallback(
    async (from, pick) => {
      if (pick.outcome === 'unavailable') {
        await ask(wording[from].unavailable);
      } else if (
        pick.outcome === 'denied' &&
        (await ask({ ...wording[from].denied, yes: 'Open Settings', no: 'Not now' }))
      ) {
        await photoSource.openSettings();
      } else if (pick.outcome === 'picked' && pick.failedCount > 0) {
        await ask(describeFailedPhotos(pick.failedCount));
      }
      return pick.outcome === 'picked' ? pick.paths : [];
    },
    [ask, photoSource],
  );
}
