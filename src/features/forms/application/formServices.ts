import type { Core } from '../../../application/Core';
import { CopyFormUseCase } from './CopyFormUseCase';
import { DeleteFormUseCase } from './DeleteFormUseCase';
import { DraftKeeper } from './DraftKeeper';
import { MoveFormUseCase } from './MoveFormUseCase';
import { SaveEditsUseCase } from './SaveEditsUseCase';
import { StartFormUseCase } from './StartFormUseCase';

export interface FormServices {
  start: StartFormUseCase;
  copy: CopyFormUseCase;
  saveEdits: SaveEditsUseCase;
  move: MoveFormUseCase;
  remove: DeleteFormUseCase;
  drafts: DraftKeeper;
}

export function formServices(core: Core): FormServices {
  const start = new StartFormUseCase(core);
  const saveEdits = new SaveEditsUseCase(core);
  return {
    start,
    copy: new CopyFormUseCase(core, start),
    saveEdits,
    move: new MoveFormUseCase(core),
    remove: new DeleteFormUseCase(core),
    drafts: new DraftKeeper((formId, edits) => saveEdits.execute(formId, edits)),
  };
}
