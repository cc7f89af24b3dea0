import { acceptingPrompts } from '../../../../dev/standIns/acceptingPrompts';
import { createSignerInput } from '../../../../test/addendumActions';
import { startCrewForm } from '../../../../test/crewActions';
import { advanceDays } from '../../../../test/durability/support/launchApp';
import { launchTestApp } from '../../../../test/launchTestApp';
import { signFormToken } from '../../signatures/application/SignFormUseCase';
import { startDayToken } from '../application/StartDayUseCase';

export const createHazard = (name, risk) => ({
  hazard: { key: `hazard.${name}` },
  risk,
  control: { key: `control.${name}` },
});

/** Launches the day after `names` signed an assessment, with standing recipients for both types. */
export async function launchNextMorning({
  names = ['Ana', 'Ben'],
  hazards = [createHazard('ladder', 'low'), createHazard('hotWork', 'high')],
} = {}) {
  const app = launchTestApp();
  const { id: projectId, contacts } = await app.actions.addProject();
  const setRecipients = standingRecipients =>
    app.core.projectStore.update(projectId, project => ({ ...project, standingRecipients }));
  await app.actions.saveCompany({ name: 'Northline' });
  await setRecipients({ hazard: [contacts[0].id], toolbox: [contacts[0].id] });
  const source = await startCrewForm(app.actions, {
    type: 'hazard',
    projectId,
    names,
    signedCount: names.length,
    data: { task: 'Hang duct', hazards },
  });
  advanceDays(app.phone, 1);

  const readForms = ({ assessment, meeting }) =>
    Promise.all([assessment, meeting].map(({ id }) => app.core.formStore.get(id)));
  return {
    ...app,
    projectId,
    contacts,
    source,
    setRecipients,
    readForms,
    async startDay() {
      const { assessmentId, meetingId } = await app.services(startDayToken).execute(projectId);
      return {
        assessment: await app.core.formStore.get(assessmentId),
        meeting: await app.core.formStore.get(meetingId),
      };
    },
    signBoth: ({ assessment, meeting }, signerName, prompts = acceptingPrompts) =>
      app
        .services(signFormToken)
        .signTargets(
          [{ formId: assessment.id }, { formId: meeting.id }],
          createSignerInput(signerName),
          prompts,
        ),
  };
}
