import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import { testPhone } from './standIns/testPhone';

/** Mounts the whole app on a test phone. */
export function renderApp(phone = testPhone()) {
  render(<App ports={phone.ports} />);
  const user = userEvent.setup();
  return {
    phone,
    user,
    tap: async (name, role = 'button') =>
      user.press(await screen.findByRole(role, { name }, { timeout: 10_000 })),
    fill: async (label, text) =>
      user.paste(await screen.findByLabelText(label, {}, { timeout: 10_000 }), text),
  };
}
