import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { moveToProject } from '../../../domain/commands/editCommands';

export class MoveFormUseCase {
  constructor(private readonly deps: Pick<Core, 'projectStore' | 'sessions'>) {}

  async execute(formId: string, projectId: string): Promise<void> {
    const project = await this.deps.projectStore.get(projectId);
    await this.deps.sessions.runCommand(formId, moveToProject(project));
  }
}

export const moveFormToken = createServiceToken('moveForm', core => new MoveFormUseCase(core));
