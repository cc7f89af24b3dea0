import { screen, waitFor, within } from '@testing-library/react-native';
import { startCrewForm } from '../../../../../test/crewActions';
import { openCrewEditor, openEditor } from '../padActions';

const names = ['Ana', 'Ben', 'Cai'];

/** Opens an empty Tool Box form on a project whose previous one has `previousOptions`. */
const openSecondForm = previousOptions =>
  openEditor(async actions => {
    const { projectId } = await startCrewForm(actions, previousOptions);
    return startCrewForm(actions, { projectId });
  });

test('removing the second of three signers keeps the other two signatures', async () => {
  const { phone, tap, readForm } = await openCrewEditor({ names, signedCount: 3 });
  const { signatures, data } = await readForm();
  await tap('Remove attendee 2');
  await screen.findByText('Remove the signature of Ben?');
  await tap('Remove');
  await screen.findByText('2 of 2 signed');
  await waitFor(async () =>
    expect((await readForm()).versions).toMatchObject([{ signerNames: names }]),
  );

  const form = await readForm();
  expect(form.signatures).toEqual([signatures[0], signatures[2]]);
  expect(form.data.attendees).toEqual([data.attendees[0], data.attendees[2]]);
  expect(screen.getByLabelText('Signature of Cai')).toBeOnTheScreen();
  expect(signatures.map(({ imageUri }) => phone.stored.has(imageUri))).toEqual([true, true, true]);
});

test('cancelling a removal keeps the signer', async () => {
  const { tap } = await openCrewEditor({ names, signedCount: 3 });
  await tap('Remove attendee 2');
  await tap('Cancel');
  expect(await screen.findByLabelText('Signature of Ben')).toBeOnTheScreen();
});

test('a signed person has no name input', async () => {
  await openCrewEditor({ names, signedCount: 1 });
  await screen.findByLabelText('Signature of Ana');
  expect(screen.queryByLabelText('Attendee 1 name')).not.toBeOnTheScreen();
});

test('renaming an unsigned person keeps the signatures without a prompt', async () => {
  const { fill, readForm } = await openCrewEditor({ names, signedCount: 1 });
  await fill('Attendee 2 name', 'Benjamin');
  await screen.findByRole('button', { name: 'Sign as Benjamin' });
  expect(await readForm()).toMatchObject({ status: 'signed', signatures: [{ signerName: 'Ana' }] });
});

test('one tap adds the names on the previous form, unsigned', async () => {
  const { tap, readForm } = await openSecondForm({ names, signedCount: 3 });
  await tap('Add 3 names from TB-0001');
  await screen.findByRole('button', { name: 'Sign as Cai' });
  expect(await readForm()).toMatchObject({
    signatures: [],
    data: { attendees: names.map(name => ({ name })) },
  });
});

test('the previous crew is offered only until it is listed', async () => {
  const { tap } = await openSecondForm({ names });
  await tap('Add 3 names from TB-0001');
  await waitFor(() => expect(screen.queryByText(/from TB-0001/)).not.toBeOnTheScreen());
});

test('a suggestion completes a name and shows its company', async () => {
  const attendees = [{ signatureId: 'member-0', name: 'Łukasz Nowak', company: 'Apex Electric' }];
  const { user, tap } = await openSecondForm({ data: { attendees } });
  await tap('Add attendee');
  await user.type(screen.getByLabelText('Attendee 1 name'), 'luk', { skipBlur: true });
  await tap('Use Łukasz Nowak, Apex Electric');
  expect(screen.getByLabelText('Attendee 1 name')).toHaveDisplayValue('Łukasz Nowak');
  expect(screen.getByLabelText('Attendee 1 company')).toHaveDisplayValue('Apex Electric');
});

test('a suggestion never offers someone who is already listed', async () => {
  const { user, tap, fill } = await openSecondForm({ names: ['Łukasz Nowak', 'Luke Hale'] });
  await tap('Add attendee');
  await fill('Attendee 1 name', 'lukasz nowak');
  await tap('Add attendee');
  await user.type(await screen.findByLabelText('Attendee 2 name'), 'luk', { skipBlur: true });
  await screen.findByRole('button', { name: 'Use Luke Hale' });
  // The first row's list closes only `closeDelayMs` after its blur.
  const secondRowList = within(screen.getAllByLabelText('Suggestions').at(-1));
  expect(secondRowList.getByRole('button')).toHaveAccessibleName('Use Luke Hale');
});
