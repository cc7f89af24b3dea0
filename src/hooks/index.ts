export { cacheKeys, followStores } from './cacheKeys';
export { together, type Loadable } from './Loadable';
export {
  useCompany,
  useCounters,
  useFormRows,
  useProjectDirectory,
  useStoredProject,
} from './storeQueries';
export { useFormSession, useOpenedForm, useSaveFailure } from './sessionHooks';
export { ServiceContext, useService } from './useService';
