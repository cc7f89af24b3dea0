import { screen } from '@testing-library/react-native';
import {
  drawStroke,
  openCrewEditor,
  openCrewPad,
  waitForPadToClose,
  waitForSigner,
} from '../padActions';

const listSignerNames = form => form.signatures.map(({ signerName }) => signerName);
const listAttendeeNames = form => form.data.attendees.map(({ name }) => name);

test('Signatures opens on the first unsigned person', async () => {
  await openCrewPad({ names: ['Ana', 'Ben', 'Cai'], signedCount: 1 });
  expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Ben');
  expect(screen.getByText('1 of 3 signed Next: Cai')).toBeOnTheScreen();
});

test('tapping a name in the editor opens the pad on that person', async () => {
  const { tap } = await openCrewEditor({ names: ['Ana', 'Ben'] });
  await tap('Sign as Ben');
  expect(await screen.findByLabelText('Signer name')).toHaveDisplayValue('Ben');
});

test('the next person starts on a blank pad', async () => {
  const { signPad } = await openCrewPad({ names: ['Ana', 'Ben'] });
  await signPad();
  await waitForSigner('Ben');
  expect(screen.getByRole('button', { name: 'Done', busy: false })).toBeDisabled();
});

test('Skip leaves a person listed and unsigned', async () => {
  const { tap, signPad, readForm } = await openCrewPad({ names: ['Ana', 'Ben'] });
  await tap('Skip');
  await signPad();
  await waitForPadToClose();
  const form = await readForm();
  expect(listSignerNames(form)).toEqual(['Ben']);
  expect(listAttendeeNames(form)).toEqual(['Ana', 'Ben']);
});

test('Skip prompts before it discards strokes', async () => {
  const { tap } = await openCrewPad({ names: ['Ana', 'Ben'] });
  await drawStroke();
  await tap('Skip');
  await tap('Keep signing');
  expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Ana');
});

test('a latecomer signs without changing earlier signatures', async () => {
  const { tap, fill, signPad, readForm } = await openCrewPad({
    names: ['Ana', 'Ben'],
    signedCount: 1,
  });
  const [earlierSignature] = (await readForm()).signatures;
  await tap('Add person');
  await fill('Signer name', 'Zoe');
  await signPad();
  await waitForSigner('Ben');
  const form = await readForm();
  expect(form.signatures).toMatchObject([earlierSignature, { signerName: 'Zoe' }]);
  expect(listAttendeeNames(form)).toEqual(['Ana', 'Ben', 'Zoe']);
});

test('Next person lets an unlisted crew sign one after another', async () => {
  const { fill, signPad } = await openCrewPad();
  await fill('Signer name', 'Ana');
  await signPad('Next person');
  await waitForSigner('');
  await fill('Signer name', 'Ben');
  await signPad();
  await waitForPadToClose();
  expect(await screen.findByLabelText('Signature of Ana')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Signature of Ben')).toBeOnTheScreen();
});

test('an unlisted name typed on a listed person’s pad adds a row', async () => {
  const { fill, signPad, readForm } = await openCrewPad({ names: ['Ana'] });
  await fill('Signer name', 'Zoe');
  await signPad();
  await waitForSigner('Ana');
  expect(listAttendeeNames(await readForm())).toEqual(['Ana', 'Zoe']);
});

test('the second person’s name typed on the first person’s pad signs the second row', async () => {
  const { fill, signPad, readForm } = await openCrewPad({ names: ['Ana', 'Ben'] });
  await fill('Signer name', 'Ben');
  await signPad();
  await waitForSigner('Ana');
  expect(await readForm()).toMatchObject({
    signatures: [{ id: 'member-1', signerName: 'Ben' }],
    data: { attendees: [{ name: 'Ana' }, { name: 'Ben' }] },
  });
});

test('a skipped person who is added again signs their one row', async () => {
  const { tap, fill, signPad, readForm } = await openCrewPad({ names: ['Ana', 'Ben'] });
  await tap('Skip');
  await tap('Add person');
  await fill('Signer name', 'Ana');
  await signPad();
  await waitForSigner('Ben');
  expect(await readForm()).toMatchObject({
    signatures: [{ id: 'member-0', signerName: 'Ana' }],
    data: { attendees: [{ name: 'Ana' }, { name: 'Ben' }] },
  });
});

test('the signer menu lets any listed person sign first', async () => {
  const { tap, signPad, readForm } = await openCrewPad({ names: ['Ana', 'Ben', 'Cai'] });
  await tap('Choose signer');
  await tap(/Cai/, 'radio');
  await waitForSigner('Cai');
  await signPad();
  await waitForSigner('Ana');
  expect((await readForm()).signatures).toMatchObject([{ id: 'member-2', signerName: 'Cai' }]);
});
