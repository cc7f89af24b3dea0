import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { catalogToken } from '../../../application/sharedTokens';
import type { Choice } from '../../../components';
import { joinParts } from '../../../domain/services/text';
import { useLocale, useProjectDirectory, useService } from '../../../hooks';
import type { BackupRequest, BackupScope } from '../domain/backupFormat';

type Scope = Exclude<BackupScope, 'setup'>;

export interface BackupScopeModel {
  request: Exclude<BackupRequest, { scope: 'setup' }>;
  /** Only those that would differ from a backup of everything. */
  scopes: { scope: Scope; label: string; description: string }[];
  projectChoices: Choice[];
  /** The form types that a project's backup leaves out unless ticked. */
  confidentialTypeNames: string;
  setScope(scope: Scope): void;
  setProjectId(projectId: string): void;
  setIncludesConfidential(isIncluded: boolean): void;
}

export function useBackupScope(hasFullBackup: boolean): BackupScopeModel {
  const { t } = useLocale();
  const catalog = useService(catalogToken);
  const projects = useProjectDirectory().data?.filter(project => !project.damaged) ?? [];
  const [scope, setScope] = useState<Scope>('everything');
  const [chosenProjectId, setProjectId] = useState<string>();
  const [includesConfidential, setIncludesConfidential] = useState(false);
  const projectId = chosenProjectId ?? projects[0]?.id ?? '';
  const isOffered = { everything: true, newWork: hasFullBackup, project: projects.length > 0 };
  const scopes: BackupScopeModel['scopes'] = [
    {
      scope: 'everything',
      label: t(msg`Everything`),
      description: t(
        msg`One zip file of all your forms, signatures, photos, sent PDFs and settings.`,
      ),
    },
    {
      scope: 'newWork',
      label: t(msg`New work`),
      description: t(
        msg`All that has changed since your last backup of everything. Keep that one too.`,
      ),
    },
    {
      scope: 'project',
      label: t(msg`One project`),
      description: t(msg`One project’s forms and contacts, without your price list.`),
    },
  ];
  return {
    request: scope === 'project' ? { scope, projectId, includesConfidential } : { scope },
    scopes: scopes.filter(option => isOffered[option.scope]),
    projectChoices: projects.map(({ id, name, jobNumber }) => ({
      value: id,
      label: joinParts([name, jobNumber]),
    })),
    confidentialTypeNames: catalog.all
      .flatMap(({ isConfidential, name }) => (isConfidential ? t(name) : []))
      .join(', '),
    setScope,
    setProjectId,
    setIncludesConfidential,
  };
}
