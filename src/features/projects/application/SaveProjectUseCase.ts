import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import {
  blankProject,
  type JobProject,
  type SiteContact,
} from '../../../domain/entities/JobProject';
import { oneLine } from '../../../domain/services/text';
import type { ProjectEntry } from '../domain/projectEntry';

const comparable = (name: string): string => oneLine(name).normalize().toLowerCase();

export class SaveProjectUseCase {
  constructor(private readonly deps: Pick<Core, 'projectStore' | 'newId' | 'now'>) {}

  async add(entry: Partial<ProjectEntry>, id = this.deps.newId()): Promise<JobProject> {
    const project = { ...blankProject(id, this.deps.now()), ...entry };
    await this.deps.projectStore.put([project]);
    return project;
  }

  change(
    id: string,
    change: Partial<ProjectEntry & Pick<JobProject, 'archived'>>,
  ): Promise<JobProject> {
    return this.deps.projectStore.update(id, latest => ({ ...latest, ...change }));
  }

  addContact(id: string, contact: SiteContact): Promise<JobProject> {
    return this.deps.projectStore.update(id, latest => ({
      ...latest,
      contacts: [...latest.contacts.filter(other => other.id !== contact.id), contact],
    }));
  }

  /** The id of the current project with this name, which is added if there is none. */
  async named(name: string): Promise<string> {
    const rows = await this.deps.projectStore.allRows();
    const existing = rows.find(
      row => !row.archived && !row.damaged && comparable(row.name) === comparable(name),
    );
    return (existing ?? (await this.add({ name: oneLine(name) }))).id;
  }
}

export const saveProjectToken = createServiceToken(
  'saveProject',
  core => new SaveProjectUseCase(core),
);
