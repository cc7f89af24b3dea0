import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../../test/launchTestApp';
import { renderApp } from '../../../../../../test/renderApp';

let tap;

beforeEach(async () => {
  const { phone, actions } = launchTestApp();
  await actions.start('hazard', { hazards: [{ hazard: 'ladder ', risk: 'low', control: '' }] });
  ({ tap } = renderApp(phone));
  await tap(/HA-0001/);
  await tap('Pick hazards');
  await tap('Sharp metal', 'checkbox');
});

test('Done adds the selected hazards', async () => {
  await tap('Done');
  expect(await screen.findByLabelText('Hazard 2 description')).toHaveDisplayValue('Sharp metal');
});

test('the Back arrow cancels the selection', async () => {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1)));
  expect(screen.queryByText('Common hazards')).toBeNull();
  expect(screen.getAllByLabelText(/^Hazard \d description$/)).toHaveLength(1);
});

test('a hazard that is already listed cannot be selected again', () => {
  expect(screen.getByRole('checkbox', { name: 'Ladder' })).toBeDisabled();
});
