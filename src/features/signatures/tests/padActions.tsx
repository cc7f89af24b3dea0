import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { coreToken } from '../../../../dev/coreToken';
import { startCrewForm } from '../../../../test/crewActions';
import { launchTestApp } from '../../../../test/launchTestApp';
import { completeSceneLayout, renderApp } from '../../../../test/renderApp';

const signaturePoints = [
  { x: 40, y: 200 },
  { x: 120, y: 140 },
  { x: 260, y: 220 },
];

export const layOutPad = async () =>
  fireEvent(await screen.findByTestId('pad-surface'), 'layout', {
    nativeEvent: { layout: { width: 340, height: 400 } },
  });

export function emitStroke([first, ...rest] = signaturePoints) {
  fireGestureHandler(getByGestureTestId('Signature pad'), [
    { ...first, state: State.BEGAN },
    ...[first, ...rest].map(point => ({ ...point, state: State.ACTIVE })),
    { ...(rest.at(-1) ?? first), state: State.END },
  ]);
}

export async function drawStroke(points = signaturePoints) {
  await layOutPad();
  act(() => emitStroke(points));
}

export const waitForPadToClose = () =>
  waitFor(() => expect(screen.queryByLabelText('Signer name')).not.toBeOnTheScreen());

export const waitForSigner = name =>
  waitFor(() => expect(screen.getByLabelText('Signer name')).toHaveDisplayValue(name));

/** Includes hidden elements, since the editor renders the image while the pad covers it. */
const findSignatureImage = signerName =>
  screen.findByLabelText(`Signature of ${signerName}`, { includeHiddenElements: true });

/** Stores the form that `createForm(actions)` returns, then opens it in the rendered app. */
export async function openEditor(createForm) {
  const { phone, actions } = launchTestApp();
  const form = await createForm(actions);
  const app = renderApp(phone);
  await app.tap(new RegExp(form.number));
  await screen.findByTestId('form-number');
  for (const { signerName } of form.signatures) {
    await findSignatureImage(signerName);
  }
  return {
    ...app,
    readForm: () => phone.launch()(coreToken).formStore.get(form.id),
    async signPad(buttonName = 'Done') {
      const signerName = screen.getByLabelText('Signer name').props.value;
      await drawStroke();
      await app.tap(buttonName);
      await completeSceneLayout();
      await findSignatureImage(signerName);
    },
  };
}

export const openCrewEditor = options =>
  openEditor(actions => startCrewForm(actions, { data: { topic: 'Hot work' }, ...options }));

export async function openCrewPad(options) {
  const app = await openCrewEditor(options);
  await app.tap('Signatures');
  await screen.findByLabelText('Signer name');
  return app;
}
