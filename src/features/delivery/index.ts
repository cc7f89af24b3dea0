export { sendFormsToken } from './application/SendFormsUseCase';
export { DeliveryBanner } from './components/DeliveryBanner';
export { DeliveryOverlays } from './components/DeliveryOverlays';
export { useDelivery, type Delivery } from './hooks/useDelivery';
export { useSendPrompts, type SendOverlayState } from './hooks/useSendPrompts';
export { HistoryEntryScreen } from './screens/HistoryEntryScreen';
export { HistoryScreen } from './screens/HistoryScreen';
export { PreviewScreen } from './screens/PreviewScreen';
