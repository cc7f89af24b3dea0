import { msg, plural } from '@lingui/core/macro';
import { useCallback } from 'react';
import type { PhotoPick } from '../../application/ports/PhotoSource';
import type { Locale } from '../../domain/locale';
import { photoSourceToken } from '../../application/sharedTokens';
import { useLocale, useService } from '../../hooks';
import { useAskUser } from './DialogHost';

const wording = {
  camera: {
    denied: {
      title: msg`Camera access is off`,
      message: msg`Triplicate needs the camera to take a photo for this form. You can allow it in Settings. The rest of the form still works.`,
    },
    unavailable: {
      title: msg`No camera`,
      message: msg`This device has no camera that Triplicate can use. Choose a photo from the library instead.`,
    },
  },
  library: {
    denied: {
      title: msg`Photo access is off`,
      message: msg`Triplicate needs access to your photos to add one. You can allow it in Settings.`,
    },
    unavailable: {
      title: msg`No photo library`,
      message: msg`This device has no photo library that Triplicate can open.`,
    },
  },
};

function describeFailedPhotos(
  failedCount: number,
  { t }: Locale,
): { title: string; message: string } {
  return {
    title: t(
      msg`${plural(failedCount, { one: '# photo could not be loaded', other: '# photos could not be loaded' })}`,
    ),
    message: t(
      msg`A photo kept in iCloud or another online library needs a connection. Pick it again when you are online.`,
    ),
  };
}

/** Returns a pick's paths, after a dialog for denied access or for photos that failed to load. */
export function usePickedPaths(): (
  from: keyof typeof wording,
  pick: PhotoPick,
) => Promise<string[]> {
  const locale = useLocale();
  const { t } = locale;
  const photoSource = useService(photoSourceToken);
  const ask = useAskUser();
  return useCallback(
    async (from, pick) => {
      const { denied, unavailable } = wording[from];
      if (pick.outcome === 'unavailable') {
        await ask({ title: t(unavailable.title), message: t(unavailable.message) });
      } else if (
        pick.outcome === 'denied' &&
        (await ask({
          title: t(denied.title),
          message: t(denied.message),
          yes: t(msg`Open Settings`),
          no: t(msg`Not now`),
        }))
      ) {
        await photoSource.openSettings();
      } else if (pick.outcome === 'picked' && pick.failedCount > 0) {
        await ask(describeFailedPhotos(pick.failedCount, locale));
      }
      return pick.outcome === 'picked' ? pick.paths : [];
    },
    [ask, photoSource, locale, t],
  );
}
