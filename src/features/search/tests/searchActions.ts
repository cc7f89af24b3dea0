import { launchTestApp } from '../../../../test/launchTestApp';
import { formNumber } from '../../../domain/services/numbering';
import { searchFormsToken } from '../application/SearchFormsUseCase';
import { rankMatches } from '../domain/SearchResults';

/** `launchTestApp` with a search. Passing a used `phone` simulates a restart. */
export function launchSearchApp(phone = undefined) {
  const app = launchTestApp(phone);
  const { formStore, locales, newId } = app.core;
  const runSearch = async (text, options = undefined) =>
    app.services(searchFormsToken).execute(text, await locales.getScreenLocale(), options);
  return {
    ...app,
    runSearch,
    runIndexingPass: () => formStore.rebuildStaleRows(),

    /** The numbers of the forms found, best first. */
    async findNumbers(text) {
      const results = await runSearch(text);
      return rankMatches(await formStore.allRows(), results).map(row => row.number);
    },

    /** Stores RFI-0001 to RFI-`formCount` on an empty phone. */
    async seedRfis(formCount, buildData = sequence => ({ question: `duct serial${sequence}x` })) {
      const template = await app.actions.start('rfi');
      const forms = Array.from({ length: formCount }, (_, index) => ({
        ...template,
        id: index === 0 ? template.id : newId(),
        sequence: index + 1,
        number: formNumber('RFI-', index + 1),
        data: { ...template.data, ...buildData(index + 1) },
      }));
      await formStore.put(forms);
      return forms;
    },
  };
}
