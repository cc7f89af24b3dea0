import { acceptingPrompts } from '../dev/standIns/acceptingPrompts';
import { coreToken } from '../dev/coreToken';
import { exportFormsToken } from '../src/features/export/application/ExportFormsUseCase';

/** Exports `formIds` through the launched `services` of a test phone. Resolves whether it shared. */
export async function exportForms(services, formIds, prompts = {}) {
  const rows = await services(coreToken).formStore.allRows();
  return services(exportFormsToken).execute(
    rows.filter(({ id }) => formIds.includes(id)),
    { ...acceptingPrompts, confirmProblems: async () => true, ...prompts },
  );
}
