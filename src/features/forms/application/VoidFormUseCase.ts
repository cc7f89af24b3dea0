import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { editFields } from '../../../domain/commands/editCommands';
import { dayOf } from '../../../domain/services/calendar';

/** Marks a form void, or undoes that. Its signatures, status and History stay. */
export class VoidFormUseCase {
  constructor(private readonly deps: Pick<Core, 'sessions' | 'now'>) {}

  execute(formId: string, isVoid: boolean): Promise<void> {
    const voidedOn = isVoid ? dayOf(this.deps.now()) : null;
    return this.deps.sessions.runCommand(formId, editFields({ voidedOn }));
  }
}

export const voidFormToken = createServiceToken('voidForm', core => new VoidFormUseCase(core));
