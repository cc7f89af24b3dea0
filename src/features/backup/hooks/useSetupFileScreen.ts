import { useState } from 'react';
import type { ProjectListing } from '../../../domain/entities/JobProject';
import { useProjectDirectory, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { BackupDestination } from '../application/CreateBackupUseCase';
import { useBackupCreation } from './useBackupCreation';
import type { TaskProgress } from './useBlockingProgress';
import { useIdSet, type IdSet } from './useIdSet';

interface SetupFileScreenModel {
  /** The current ones. Each is included unless it is in `excludedProjects`. */
  projects: Loadable<ProjectListing[]>;
  excludedProjects: IdSet;
  includesPrices: boolean;
  isCreated: boolean;
  progress: TaskProgress | undefined;
  setIncludesPrices(isIncluded: boolean): void;
  createSetupFile(destination: BackupDestination): void;
  goBack(): void;
}

export function useSetupFileScreen(): SetupFileScreenModel {
  const { data, error, refetch } = useProjectDirectory();
  const { progress, createdBackup, createBackup } = useBackupCreation();
  const excludedProjects = useIdSet();
  const [includesPrices, setIncludesPrices] = useState(false);
  const projects = data?.filter(({ archived, damaged }) => !archived && !damaged);
  const projectIds =
    projects?.map(({ id }) => id).filter(id => !excludedProjects.ids.has(id)) ?? [];
  return {
    projects: { data: projects, error, refetch },
    excludedProjects,
    includesPrices,
    isCreated: createdBackup !== undefined,
    progress,
    setIncludesPrices,
    createSetupFile: destination =>
      createBackup(destination, { scope: 'setup', projectIds, includesPrices }),
    goBack: useStack().goBack,
  };
}
