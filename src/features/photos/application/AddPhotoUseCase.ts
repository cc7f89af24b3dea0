import type { Core } from '../../../application/Core';
import { keepImage, type ImageDeps } from '../../../application/keepImage';
import { discardFiles } from '../../../application/keptFiles';
import { photoLongEdge, photoQuality } from '../../../application/ports/PhotoSource';
import { createServiceToken } from '../../../application/ServiceToken';
import type { ChangePrompts } from '../../../application/sessions/FormSession';
import { planChange } from '../../../domain/commands/planChange';
import { stampOf } from '../../../domain/services/calendar';
import { getMaxPhotoCount, type PhotoOrigin } from '../domain/FormPhoto';

export type AddPhotoResult = 'added' | 'declined' | 'limitReached';

/** Writes the JPEG before the record, so a crash never leaves a record without its file. */
export class AddPhotoUseCase {
  constructor(private readonly deps: ImageDeps & Pick<Core, 'sessions' | 'now'>) {}

  /** Rejects with a DomainError if `pickedPath` is not a readable image. */
  execute(
    formId: string,
    pickedPath: string,
    prompts: ChangePrompts,
    origin: PhotoOrigin = 'library',
  ): Promise<AddPhotoResult> {
    const { sessions, files, now } = this.deps;
    const timestamp = { origin, time: stampOf(now()) };
    return sessions.runInSession(formId, async session => {
      const { form, definition } = session.getState();
      if (form.photos.length >= getMaxPhotoCount(definition)) {
        return 'limitReached';
      }
      const { path, width, height } = await keepImage(this.deps, pickedPath, photoLongEdge, {
        format: 'jpg',
        quality: photoQuality,
      });
      const photo = { uri: path, caption: '', width, height, marks: [], timestamp };
      const isAdded = await session.requestChange(
        opened => planChange(opened, { ...opened.form, photos: [...opened.form.photos, photo] }),
        prompts,
      );
      await (isAdded ? sessions.flushChanges() : discardFiles(files, [path]));
      return isAdded ? 'added' : 'declined';
    });
  }

  /** Removes picked images that were not added. */
  discardPicks(pickedPaths: string[]): Promise<void> {
    return discardFiles(this.deps.files, pickedPaths);
  }
}

export const addPhotoToken = createServiceToken('addPhoto', core => new AddPhotoUseCase(core));
