import type { Core } from '../../../../application/Core';
import { keepScene, type ImageDeps } from '../../../../application/keepImage';
import { discardFiles } from '../../../../application/keptFiles';
import { createServiceToken } from '../../../../application/ServiceToken';
import type { FormSession } from '../../../../application/sessions/FormSession';
import { editFields } from '../../../../domain/commands/editCommands';
import { buildMarkDrawing } from '../../../ink/domain';
import type { OrderData } from '../domain/OrderData';
import { sketchSheet } from '../domain/sketch';

/** Renders an order's `sketchUri` if it has a sketch and no thumbnail of it. */
export class UpdateSketchThumbnailUseCase {
  constructor(private readonly deps: ImageDeps & Pick<Core, 'sessions'>) {}

  execute(formId: string): Promise<void> {
    return this.deps.sessions.runInSession(formId, session =>
      session.runTask(() => this.renderThumbnail(session)),
    );
  }

  private async renderThumbnail(session: FormSession): Promise<void> {
    const getData = (): OrderData => session.getState().form.data as OrderData;
    const { sketchUri, sketchStrokes } = getData();
    if (sketchUri !== null || sketchStrokes.length === 0) {
      return;
    }
    const scene = { ...buildMarkDrawing(sketchStrokes, sketchSheet), images: [] };
    const path = await keepScene(this.deps, scene, sketchSheet.width, { format: 'png' });
    if (getData().sketchStrokes === sketchStrokes) {
      session.applyCommand(editFields({ 'data.sketchUri': path }));
      await this.deps.sessions.flushChanges();
    } else {
      await discardFiles(this.deps.files, [path]);
    }
  }
}

export const updateSketchThumbnailToken = createServiceToken(
  'updateSketchThumbnail',
  core => new UpdateSketchThumbnailUseCase(core),
);
