export { priceListSectionToken } from './application/PriceListBackupSection';
export { priceListStoreToken } from './application/PriceListStore';
export { PriceListRow } from './components/PriceListRow';
export { PriceEditorScreen } from './screens/PriceEditorScreen';
export { PriceListScreen } from './screens/PriceListScreen';
