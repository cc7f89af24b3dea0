export { cacheKeys, followStores } from './cacheKeys';
export { together, type Loadable } from './Loadable';
export {
  useCompany,
  useCounters,
  useFormRows,
  useProjectDirectory,
  useScreenLanguage,
  useStoredProject,
} from './storeQueries';
export { useFormSession, useOpenedForm, useSaveFailure } from './sessionHooks';
export { LocaleContext, useLocale } from './useLocale';
export { ServiceContext, useService } from './useService';
