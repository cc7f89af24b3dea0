import {
  configure,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Image } from 'react-native';
import { App } from '../App';
import { testPhone } from './standIns/testPhone';

configure({ asyncUtilTimeout: 20_000 });

/** Emits the native layout and image-load events that the next page or signature capture awaits. */
export async function completeSceneLayout() {
  const scene = await screen.findByTestId('captured-scene', { includeHiddenElements: true });
  scene.findAllByType(Image).forEach(image => image.props.onLoad());
  fireEvent(scene, 'layout');
}

/** `user.press` holds in real time, so a stalled process would fire the row's long press. */
export const pressFormRow = row => fireEventAsync.press(row);

/** Mounts the whole app on a test phone. */
export function renderApp(phone = testPhone()) {
  render(<App ports={phone.ports} />);
  const user = userEvent.setup();
  return {
    phone,
    user,
    /** Waits until the control is enabled, as a destructive button is only after its guard. */
    tap: async (name, role = 'button') => {
      const control = await screen.findByRole(role, { name, disabled: false });
      await (control.props.testID === 'form-row' ? pressFormRow(control) : user.press(control));
    },
    fill: async (label, text) => user.paste(await screen.findByLabelText(label), text),
  };
}
