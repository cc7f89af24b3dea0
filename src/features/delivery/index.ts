export { deliveryServices, type DeliveryServices } from './application/deliveryServices';
export { DeliveryOverlays } from './components/DeliveryOverlays';
export { canMarkAsSent } from './domain/message';
export { useDelivery, type Delivery } from './hooks/useDelivery';
export { HistoryEntryScreen } from './screens/HistoryEntryScreen';
export { HistoryScreen } from './screens/HistoryScreen';
export { PreviewScreen } from './screens/PreviewScreen';
