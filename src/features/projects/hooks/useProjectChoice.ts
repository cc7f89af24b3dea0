import { msg } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import type { Choice } from '../../../components';
import { joinParts } from '../../../domain/services/text';
import { useLocale, useProjectDirectory, useService, type Loadable } from '../../../hooks';
import { saveProjectToken } from '../application/SaveProjectUseCase';

const newProject = 'new';

export interface ProjectChoice {
  projects: Loadable<unknown>;
  choices: Choice[];
  value: string;
  choose(value: string): void;
  /** Present while a new project is being named. `refusals` counts the tries with a blank name. */
  naming: { name: string; setName(name: string): void; refusals: number } | undefined;
  /** The chosen project's id, once a new one is saved. `undefined` if it still needs a name. */
  settle(): Promise<string | undefined>;
}

interface ChoiceOptions {
  /** Starts chosen, even if it is archived. */
  chosen?: string;
  /** Starts chosen, if it is on offer. */
  suggested?: string;
  without?: string;
}

/** The choice of a current project, or of a new one named on the spot. */
export function useProjectChoice({ chosen, suggested, without }: ChoiceOptions): ProjectChoice {
  const { t } = useLocale();
  const save = useService(saveProjectToken);
  const projects = useProjectDirectory();
  const [picked, choose] = useState(chosen);
  const [name, setName] = useState('');
  const [refusals, setRefusals] = useState(0);

  const choices = useMemo(
    () => [
      { value: newProject, label: t(msg`New project`) },
      ...(projects.data ?? [])
        .filter(
          ({ id, archived, damaged }) => id === chosen || (!archived && !damaged && id !== without),
        )
        .map(project => ({
          value: project.id,
          label: joinParts([project.name, project.jobNumber]),
        })),
    ],
    [chosen, projects.data, without, t],
  );
  const value =
    picked ??
    (choices.find(choice => choice.value === suggested) ?? choices[1])?.value ??
    newProject;

  const settle = async (): Promise<string | undefined> => {
    if (value !== newProject) {
      return value;
    }
    if (name.trim()) {
      return save.named(name);
    }
    setRefusals(count => count + 1);
    return undefined;
  };

  return {
    projects,
    choices,
    value,
    choose,
    naming: value === newProject ? { name, setName, refusals } : undefined,
    settle,
  };
}
