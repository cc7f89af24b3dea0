export { documentLanguageToken, type DocumentLanguageUseCase } from './DocumentLanguageUseCase';
export { PendingDelivery, type PendingDeliveryDeps } from './PendingDelivery';
export {
  listOutgoingFiles,
  prepareDocument,
  prepareDocuments,
  type PrepareDeps,
  type PreparedDocument,
  type PrepareOptions,
} from './prepareDocument';
export { sendFormsToken, type SendFormsUseCase } from './SendFormsUseCase';
export type { SendPrompts } from './SendPrompts';
