import { msg } from '@lingui/core/macro';
import { useRef } from 'react';
import { formTypesToken, useAttempt, type FormTypeModule } from '../../../components';
import { getIssuerInitials } from '../../../domain/services/numberSeries';
import {
  together,
  useCompany,
  useFormRows,
  useLocale,
  useService,
  type Loadable,
} from '../../../hooks';
import { useStack } from '../../../navigation';
import { useProjectChoice, type ProjectChoice } from '../../projects';
import { startFormToken } from '../application/StartFormUseCase';

export interface NewFormModel {
  ready: Loadable<unknown>;
  project: ProjectChoice;
  types: readonly FormTypeModule[];
  start(type: string): void;
  goBack(): void;
}

export function useNewForm(projectId: string | undefined): NewFormModel {
  const { t } = useLocale();
  const stack = useStack();
  const startForm = useService(startFormToken);
  const rows = useFormRows();
  const initials = useCompany().data?.initials;
  // A restored form from another phone may be newer, but says nothing of where this user works.
  const lastRow = rows.data?.find(row => getIssuerInitials(row) === initials) ?? rows.data?.[0];
  const project = useProjectChoice({ chosen: projectId, suggested: lastRow?.projectId });
  const { attempt } = useAttempt();
  // The screen takes taps until its transition ends.
  const started = useRef(false);

  return {
    ready: together({ rows, projects: project.projects }),
    project,
    types: useService(formTypesToken),
    start: type =>
      attempt(t(msg`Could not save`), async () => {
        const chosenId = !started.current && (await project.settle());
        if (chosenId) {
          const form = await startForm.execute({ type, projectId: chosenId });
          started.current = true;
          stack.replace('FormEditor', { formId: form.id });
        }
      }),
    goBack: stack.goBack,
  };
}
