import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { DomainError } from '../../../domain/errors';

export class ProjectInUseError extends DomainError {
  constructor() {
    super(msg`Move or delete this project's forms first.`);
  }
}

export class RemoveProjectUseCase {
  constructor(private readonly deps: Pick<Core, 'projectStore' | 'formStore' | 'sessions'>) {}

  async check(projectId: string): Promise<void> {
    // A form may have been moved to the project and not yet saved.
    await this.deps.sessions.saveChanges();
    if ((await this.deps.formStore.allRows()).some(row => row.projectId === projectId)) {
      throw new ProjectInUseError();
    }
  }

  async execute(projectId: string): Promise<void> {
    await this.check(projectId);
    await this.deps.projectStore.remove(projectId);
  }
}

export const removeProjectToken = createServiceToken(
  'removeProject',
  core => new RemoveProjectUseCase(core),
);
