import equal from 'fast-deep-equal';
import type { Core } from '../../../application/Core';
import { prefillFormData, type ProjectFormsDeps } from '../../../application/readProjectForms';
import { createServiceToken } from '../../../application/ServiceToken';
import { editFields, moveToProject } from '../../../domain/commands/editCommands';
import type { FormCommand } from '../../../domain/commands/FormCommand';
import type { JobProject } from '../../../domain/entities/JobProject';
import type { OpenedForm } from '../../../domain/OpenedForm';

type DataFields = Record<string, unknown>;

/** Sets each of a draft's `projectFields` that still has its value in `previousDefaults`. */
const replaceProjectFields =
  (previousDefaults: DataFields, nextDefaults: DataFields): FormCommand =>
  opened => {
    const { form, definition } = opened;
    const changes = (definition.projectFields ?? [])
      .filter(name => equal((form.data as DataFields)[name], previousDefaults[name]))
      .map(name => [`data.${name}`, nextDefaults[name]]);
    return form.status === 'draft' ? editFields(Object.fromEntries(changes))(opened) : { form };
  };

/** Files a form under another project. A draft must not print the previous one's client or site. */
export class MoveFormUseCase {
  constructor(private readonly deps: ProjectFormsDeps & Pick<Core, 'projectStore' | 'sessions'>) {}

  async execute(formId: string, projectId: string): Promise<void> {
    const { projectStore, sessions } = this.deps;
    const project = await projectStore.get(projectId);
    await sessions.runInSession(formId, async session => {
      const opened = session.getState();
      const previousDefaults = await this.readDefaults(opened, opened.project);
      const nextDefaults = await this.readDefaults(opened, project);
      session.applyCommand(replaceProjectFields(previousDefaults, nextDefaults));
      session.applyCommand(moveToProject(project));
    });
    await sessions.flushChanges();
  }

  /** The data that the form would have started with on `project`. */
  private async readDefaults(
    { form: { id, date }, definition, company }: OpenedForm,
    project: JobProject,
  ): Promise<DataFields> {
    const blankData = definition.blank(company, project);
    const query = { id, date, projectId: project.id };
    return (await prefillFormData(this.deps, definition, blankData, query)) as DataFields;
  }
}

export const moveFormToken = createServiceToken('moveForm', core => new MoveFormUseCase(core));
