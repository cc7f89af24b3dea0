import { changeForm, type FormChangeDeps } from '../../../application/changeForm';
import type { Core } from '../../../application/Core';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { movedTo } from '../../../domain/services/lifecycle';

export class MoveFormUseCase {
  constructor(private readonly deps: FormChangeDeps & Pick<Core, 'projectStore'>) {}

  async execute(formId: string, projectId: string): Promise<FieldForm> {
    const project = await this.deps.projectStore.get(projectId);
    return changeForm(this.deps, formId, latest => movedTo(latest, project.id));
  }
}
