import { keepImage, type ImageDeps } from '../../../application/keepImage';
import { discardFiles } from '../../../application/keptFiles';
import { photoLongEdge, photoQuality } from '../../../application/ports/PhotoSource';
import { limits } from '../../../domain/limits';
import type { FormPhoto } from '../domain/FormPhoto';

/**
 * A form's photo list. The editor implements it over its fields, so that a new photo is saved with
 * any concurrent edit and neither overwrites the other.
 */
export interface PhotoList {
  getPhotos(): FormPhoto[];
  /** Appends and saves. The list is unchanged if the user declines to edit a sent form. */
  appendPhoto(photo: FormPhoto): Promise<void>;
}

export type AddPhotoResult = 'added' | 'declined' | 'limitReached';

/** Writes the JPEG before the record, so a crash never leaves a record without its file. */
export class AddPhotoUseCase {
  constructor(private readonly deps: ImageDeps) {}

  /** Rejects with a Refusal if `pickedPath` is not a readable image. */
  async execute(pickedPath: string, list: PhotoList): Promise<AddPhotoResult> {
    if (list.getPhotos().length >= limits.photos) {
      return 'limitReached';
    }
    const { path, width, height } = await keepImage(this.deps, pickedPath, photoLongEdge, {
      format: 'jpg',
      quality: photoQuality,
    });
    await list.appendPhoto({ uri: path, caption: '', width, height, marks: [] });
    if (list.getPhotos().some(photo => photo.uri === path)) {
      return 'added';
    }
    await discardFiles(this.deps.files, [path]);
    return 'declined';
  }
}
