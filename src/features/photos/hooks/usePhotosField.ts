import { useFieldArray, useFormContext } from 'react-hook-form';
import { useAskUser, useEditorScope } from '../../../components';
import { shorten } from '../../../domain/services/text';
import { getPhotoTitle, type FormPhoto } from '../domain/FormPhoto';
import { usePhotoImport, type PhotoImport } from './usePhotoImport';

interface PhotosFieldModel extends PhotoImport {
  /** A stable React key for each photo, in print order. */
  photoKeys: string[];
  movePhoto(fromIndex: number, toIndex: number): void;
  confirmRemoval(index: number): Promise<void>;
}

/** Binds the photo list at the dotted field `name` of the editor's form. */
export function usePhotosField(name: string): PhotosFieldModel {
  const { getValues } = useFormContext();
  const { fields, append, move, remove } = useFieldArray({ name });
  const { saveNow } = useEditorScope();
  const ask = useAskUser();

  const getPhotos = (): FormPhoto[] => getValues(name);
  const photoImport = usePhotoImport({
    getPhotos,
    appendPhoto: async photo => {
      append(photo, { shouldFocus: false });
      await saveNow();
    },
  });

  return {
    ...photoImport,
    photoKeys: fields.map(field => field.id),
    movePhoto: move,
    confirmRemoval: async index => {
      const isConfirmed = await ask({
        title: `Remove ${getPhotoTitle(index).toLowerCase()}?`,
        message: shorten(getPhotos()[index]?.caption ?? '', 120),
        yes: 'Remove',
        destructive: true,
      });
      if (isConfirmed) {
        remove(index);
      }
    },
  };
}
