import type { FieldForm } from '../domain/entities/FieldForm';
import type { ProjectStore } from '../domain/repositories/ProjectStore';

/** The project's next form of this type starts with these ticks. Losing that fails no save. */
export async function rememberCopyTo(
  projectStore: ProjectStore,
  { projectId, type, copyTo }: FieldForm,
): Promise<void> {
  await projectStore
    .update(projectId, project => ({
      ...project,
      lastCopyTo: { ...project.lastCopyTo, [type]: copyTo },
    }))
    .catch(() => undefined);
}
