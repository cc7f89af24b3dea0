import { acceptingPrompts } from '../dev/standIns/acceptingPrompts';
import { signFormToken } from '../src/features/signatures/application/SignFormUseCase';

export const createSignerInput = (signerName, language = 'en') => ({
  signerName,
  language,
  ink: {
    width: 900,
    height: 300,
    images: [],
    labels: [],
    paths: [{ d: 'M0 0L90 30', stroke: '#000000' }],
  },
});

export const createAddendum = (id, hazard = 'Wasp nest') => ({
  id,
  addedAt: '2027-03-10T12:05:00-08:00',
  hazards: [{ hazard, risk: 'high', control: 'Keep clear' }],
});

/** Actions on the addenda of a form in `launchTestApp()`'s result. Each returns the stored form. */
export function addendumActions({ services, core }) {
  const readSavedForm = async formId => {
    await core.sessions.saveChanges();
    return core.formStore.get(formId);
  };
  const editFields = async (formId, changes, prompts = acceptingPrompts) => {
    await core.sessions.runInSession(formId, session => session.requestEdit(changes, prompts));
    return readSavedForm(formId);
  };
  return {
    editFields,
    async addAddendum(formId, addendum, prompts = acceptingPrompts) {
      const { data } = await readSavedForm(formId);
      return editFields(formId, { [`data.addenda.${data.addenda.length}`]: addendum }, prompts);
    },
    async signAddendum(formId, sectionId, signerName) {
      await services(signFormToken).execute(
        { formId, sectionId, ...createSignerInput(signerName) },
        acceptingPrompts,
      );
      return readSavedForm(formId);
    },
  };
}
