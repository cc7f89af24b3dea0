export { PendingDelivery } from './PendingDelivery';
export {
  listOutgoingFiles,
  prepareDocument,
  type PrepareDeps,
  type PreparedDocument,
  type PrepareOptions,
} from './prepareDocument';
