import { screen } from '@testing-library/react-native';
import { createAddendum } from '../../../../../../test/addendumActions';
import { startCrewForm } from '../../../../../../test/crewActions';
import { completeSceneLayout } from '../../../../../../test/renderApp';
import { drawStroke, openEditor, waitForPadToClose } from '../../../../signatures/tests/padActions';

const openAssessment = addenda =>
  openEditor(actions =>
    startCrewForm(actions, {
      type: 'hazard',
      names: ['Ana'],
      signedCount: 1,
      data: {
        task: 'Hang duct',
        hazards: [{ hazard: 'Ladder', risk: 'low', control: '' }],
        addenda,
      },
    }),
  );

async function signAndSkipAna(tap) {
  await drawStroke();
  await tap('Done');
  await completeSceneLayout();
  await screen.findByDisplayValue('Ana');
  await tap('Skip');
  await waitForPadToClose();
  await screen.findAllByLabelText('Signature of Zoe');
}

test('tapping Add addendum twice adds one', async () => {
  const { tap } = await openAssessment([]);
  await tap('Add addendum');
  await tap('Add addendum');
  expect(screen.getAllByRole('heading', { name: /^Addendum \d$/ })).toHaveLength(1);
});

test('the second addendum keeps its hazards when the first is removed', async () => {
  const { tap } = await openAssessment([createAddendum('noon'), createAddendum('late', 'Ice')]);
  await tap('Remove addendum 1');
  await tap('Remove');
  await tap('Add hazard to addendum 1');
  expect(
    screen.getAllByLabelText(/^Addendum \d hazard \d description$/).map(({ props }) => props.value),
  ).toEqual(['Ice', '']);
});

test('Read says that the addendum is the part to sign', async () => {
  const { tap } = await openAssessment([createAddendum('noon')]);
  await tap('Sign addendum 1');
  await tap('Read');
  expect(await screen.findByText('Part to sign: Addendum 1')).toBeOnTheScreen();
});

test('a latecomer signs both parts with one signature', async () => {
  const { tap, fill, readForm } = await openAssessment([createAddendum('noon')]);
  await tap('Signatures');
  await fill('Signer name', 'Zoe');
  expect(screen.getByRole('checkbox', { name: 'Original assessment' })).toBeChecked();
  await signAndSkipAna(tap);
  const { signatures } = await readForm();
  expect(
    signatures.filter(({ signerName }) => signerName === 'Zoe').map(({ sectionId }) => sectionId),
  ).toEqual([undefined, 'noon']);
});

test('someone who signed only an addendum cannot be renamed', async () => {
  const { tap, fill } = await openAssessment([createAddendum('noon')]);
  await tap('Signatures');
  await fill('Signer name', 'Zoe');
  await tap('Original assessment', 'checkbox');
  await signAndSkipAna(tap);
  expect(screen.getByRole('button', { name: 'Remove worker 2' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Worker 2 name')).not.toBeOnTheScreen();
});

test('a declined change of risk leaves the signed risk on screen', async () => {
  const { tap } = await openAssessment([]);
  await tap('Hazard 1 risk');
  await tap('High', 'radio');
  await tap('Cancel');
  expect(await screen.findByRole('button', { name: 'Hazard 1 risk' })).toHaveTextContent('Low');
});
