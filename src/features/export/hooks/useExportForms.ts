import { msg } from '@lingui/core/macro';
import { useAskUser, type TaskContext } from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import { describeError } from '../../../domain/errors';
import { formatFact } from '../../../domain/locale';
import { useLocale, useService } from '../../../hooks';
import { useSendPrompts } from '../../delivery';
import { exportFormsToken } from '../application/ExportFormsUseCase';
import type { ExportProblem } from '../application/ExportPrompts';

const maxListedProblemCount = 10;

/** Returns a function that exports `rows` as part of `task`, and resolves whether they were shared. */
export function useExportForms(): (rows: FormRow[], task: TaskContext) => Promise<boolean> {
  const locale = useLocale();
  const { t } = locale;
  const exportForms = useService(exportFormsToken);
  const ask = useAskUser();
  const { chooseCompanyLanguage } = useSendPrompts().prompts;

  const confirmProblems = (problems: ExportProblem[]): Promise<boolean> =>
    ask({
      title: t(msg`Not everything can be exported`),
      message: [
        ...problems
          .slice(0, maxListedProblemCount)
          .map(({ row, error }) =>
            formatFact(
              { label: row.number || t(msg`Form`), value: describeError(error, locale) },
              locale,
            ),
          ),
        t(msg`The index in the zip lists everything that is left out.`),
      ].join('\n\n'),
      yes: t(msg`Export the rest`),
    });

  return (rows, task) =>
    exportForms.execute(rows, { ...task, confirmProblems, chooseCompanyLanguage });
}
