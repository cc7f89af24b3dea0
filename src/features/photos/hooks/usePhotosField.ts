import { msg } from '@lingui/core/macro';
import {
  useAskUser,
  useDerivedFieldValue,
  useEditorScope,
  useFieldWriter,
} from '../../../components';
import { shorten } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import type { FormPhoto } from '../domain/FormPhoto';
import { usePhotoImport, type PhotoImport } from './usePhotoImport';

interface PhotosFieldModel extends PhotoImport {
  /** A stable React key for each photo, in print order. */
  photoKeys: string[];
  movePhoto(fromIndex: number, toIndex: number): void;
  confirmRemoval(index: number): Promise<void>;
}

export function usePhotosField(): PhotosFieldModel {
  const { t } = useLocale();
  const { session } = useEditorScope();
  const writeFields = useFieldWriter();
  const ask = useAskUser();
  const getPhotos = (): FormPhoto[] => session.getState().form.photos;

  return {
    ...usePhotoImport(),
    photoKeys: useDerivedFieldValue(['photos'], (photos: FormPhoto[]) =>
      photos.map(({ uri }) => uri),
    ),
    movePhoto: (fromIndex, toIndex) => {
      const photos = [...getPhotos()];
      photos.splice(toIndex, 0, ...photos.splice(fromIndex, 1));
      writeFields({ photos });
    },
    confirmRemoval: async index => {
      const photo = getPhotos()[index];
      const isConfirmed = await ask({
        title: t(msg`Remove photo ${{ photoNumber: index + 1 }}?`),
        message: shorten(photo?.caption ?? '', 120),
        yes: t(msg`Remove`),
        destructive: true,
      });
      if (isConfirmed) {
        await writeFields({ photos: getPhotos().filter(({ uri }) => uri !== photo?.uri) });
      }
    },
  };
}
