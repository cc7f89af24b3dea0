export { deliveryServices, type DeliveryServices } from './application/deliveryServices';
export { DeliveryOverlays } from './components/DeliveryOverlays';
export { canMarkAsSent } from './domain/message';
export { useDelivery, type Delivery } from './hooks/useDelivery';
export { PreviewScreen } from './screens/PreviewScreen';
