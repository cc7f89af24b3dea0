export { DeliveryBanner } from './components/DeliveryBanner';
export { DeliveryOverlays } from './components/DeliveryOverlays';
export { useDelivery, type Delivery } from './hooks/useDelivery';
export { HistoryEntryScreen } from './screens/HistoryEntryScreen';
export { HistoryScreen } from './screens/HistoryScreen';
export { PreviewScreen } from './screens/PreviewScreen';
