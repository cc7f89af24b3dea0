import type { Core } from '../../../application/Core';
import { keepImage, type ImageDeps } from '../../../application/keepImage';
import { discardFiles } from '../../../application/keptFiles';
import { photoLongEdge, photoQuality } from '../../../application/ports/PhotoSource';
import { createServiceToken } from '../../../application/ServiceToken';
import type { ChangePrompts } from '../../../application/sessions/FormSession';
import { planChange } from '../../../domain/commands/planChange';
import { limits } from '../../../domain/limits';

export type AddPhotoResult = 'added' | 'declined' | 'limitReached';

/** Writes the JPEG before the record, so a crash never leaves a record without its file. */
export class AddPhotoUseCase {
  constructor(private readonly deps: ImageDeps & Pick<Core, 'sessions'>) {}

  /** Rejects with a DomainError if `pickedPath` is not a readable image. */
  execute(formId: string, pickedPath: string, prompts: ChangePrompts): Promise<AddPhotoResult> {
    const { sessions, files } = this.deps;
    return sessions.runInSession(formId, async session => {
      if (session.getState().form.photos.length >= limits.photos) {
        return 'limitReached';
      }
      const { path, width, height } = await keepImage(this.deps, pickedPath, photoLongEdge, {
        format: 'jpg',
        quality: photoQuality,
      });
      const photo = { uri: path, caption: '', width, height, marks: [] };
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
