import { screen, waitFor } from '@testing-library/react-native';
import { coreToken } from '../../../../../dev/coreToken';
import { completeSceneLayout, renderApp } from '../../../../../test/renderApp';
import { drawStroke, waitForPadToClose, waitForSigner } from '../../../signatures/tests/padActions';
import { launchNextMorning } from '../morningActions';

async function openMorning({ signedNames = [] } = {}) {
  const app = await launchNextMorning();
  const morning = await app.startDay();
  for (const name of signedNames) {
    await app.signBoth(morning, name);
  }
  const view = renderApp(app.phone);
  await view.tap('Today’s safety forms');
  await screen.findByText('Hang duct');
  return {
    ...view,
    /** Leaves the screen, which saves, and checks the stored workers and attendees. */
    async expectStoredNames(expectedNames) {
      await view.tap('Back');
      await waitFor(async () => {
        const { formStore } = app.phone.launch()(coreToken);
        const { workers } = (await formStore.get(morning.assessment.id)).data;
        const { attendees } = (await formStore.get(morning.meeting.id)).data;
        expect([workers, attendees].map(crew => crew.map(({ name }) => name))).toEqual([
          expectedNames,
          expectedNames,
        ]);
      });
    },
    async signPad() {
      await drawStroke();
      await view.tap('Done');
      await completeSceneLayout();
    },
  };
}

test('a change of crew reaches both forms', async () => {
  const { tap, fill, expectStoredNames } = await openMorning();
  await tap('Ana', 'checkbox');
  await fill('Someone new', ' Zoe  Roy ');
  await tap('Add to the crew');
  await expectStoredNames(['Ben', 'Zoe Roy']);
});

test('someone who was unticked can be ticked again', async () => {
  const { tap, expectStoredNames } = await openMorning();
  await tap('Ana', 'checkbox');
  await tap('Ana', 'checkbox');
  await expectStoredNames(['Ben', 'Ana']);
});

test('unticking someone who has signed asks first', async () => {
  const { tap } = await openMorning({ signedNames: ['Ana'] });
  await tap('Ana', 'checkbox');
  await screen.findByText('Remove the signature of Ana?');
  await tap('Cancel');
  expect(await screen.findByText('Signed both')).toBeOnTheScreen();
});

test('after a restart the pad resumes with the first person who has not signed', async () => {
  const { tap } = await openMorning({ signedNames: ['Ana'] });
  await tap('Sign both');
  await waitForSigner('Ben');
});

test('a signer who unticks the meeting signs only the assessment, and is not asked again', async () => {
  const { tap, signPad } = await openMorning();
  await tap('Sign both');
  await tap('Tool Box Meeting', 'checkbox');
  await signPad();
  await waitForSigner('Ben');
  await signPad();
  await waitForPadToClose();
  expect(screen.getByRole('checkbox', { name: 'Ana' })).toHaveTextContent(/Signed only HA-0002/);
  expect(screen.getByRole('checkbox', { name: 'Ben' })).toHaveTextContent(/Signed both/);
});

test('Done is disabled while both forms are unticked', async () => {
  const { tap } = await openMorning();
  await tap('Sign both');
  await tap('Hazard Assessment', 'checkbox');
  await tap('Tool Box Meeting', 'checkbox');
  await drawStroke();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a latecomer signs both forms, and the others’ signatures stay', async () => {
  const { tap, fill, signPad } = await openMorning({ signedNames: ['Ana', 'Ben'] });
  await tap('Sign both');
  await fill('Signer name', 'Zoe');
  await signPad();
  await waitForPadToClose();
  expect(screen.getAllByText('Signed both')).toHaveLength(3);
});

test('deleting the meeting in its editor returns to the Forms tab', async () => {
  const { tap } = await openMorning();
  await tap('Edit meeting');
  await tap('More');
  await tap('Delete');
  await screen.findByText('Delete TB-0001?');
  await tap('Delete');
  expect(await screen.findByRole('button', { name: 'Start the day' })).toBeOnTheScreen();
});
