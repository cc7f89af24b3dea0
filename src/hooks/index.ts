export { cacheKeys, followStores } from './cacheKeys';
export { together, type Loadable } from './Loadable';
export {
  useCompany,
  useCounters,
  useFormRows,
  useProjectDirectory,
  useStoredForm,
  useStoredProject,
} from './storeQueries';
export { useOpenedForm } from './useOpenedForm';
export { ServiceContext, useService } from './useService';
