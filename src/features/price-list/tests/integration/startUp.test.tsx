import { screen } from '@testing-library/react-native';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { createPriceActions } from '../../../../../test/priceActions';
import { renderApp } from '../../../../../test/renderApp';
import { cleanUpFilesToken } from '../../../../application/maintenanceTokens';

let phone, getMany;

const listPriceReads = () => getMany.mock.calls.flat(2).filter(key => key.startsWith('prices/'));

beforeEach(async () => {
  const app = launchTestApp();
  await createPriceActions(app).addPrice('Belt');
  phone = app.phone;
  getMany = jest.spyOn(phone.ports.keyValue, 'getMany');
});

test('start-up reads none of the price list', async () => {
  renderApp(phone);
  await screen.findByText(/No forms yet/);
  expect(listPriceReads()).toEqual([]);
});

test('the file clean-up reads none of the price list', async () => {
  await phone.launch()(cleanUpFilesToken).execute();
  expect(listPriceReads()).toEqual([]);
});
