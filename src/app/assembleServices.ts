import 'reflect-metadata';
import { container, instanceCachingFactory } from 'tsyringe';
import { backupSectionsToken } from '../application/BackupSection';
import type { Core } from '../application/Core';
import { Easel } from '../application/Easel';
import { LocaleService } from '../application/LocaleService';
import type { SystemPorts } from '../application/ports/SystemPorts';
import type { ServiceResolver, ServiceToken } from '../application/ServiceToken';
import { FormSessions } from '../application/sessions/FormSessions';
import { priceSuggestionsToken } from '../application/SuggestionIndex';
import { dayPickerToken, formTypesToken } from '../components';
import { FormCatalog } from '../domain/FormCatalog';
import { CapturedPdfBuilder } from '../features/documents';
import { formTypes } from '../features/form-types';
import { priceListStoreToken } from '../features/price-list';
import type { AppPorts } from '../infrastructure/AppPorts';
import { openStores } from '../infrastructure/storage/openStores';
import { backupSectionTokens } from './backupSections';

function createCore({ keyValue, ...system }: SystemPorts): Core {
  const catalog = new FormCatalog(formTypes.map(({ definition }) => definition));
  const stores = openStores(keyValue, catalog, system);
  const locales = new LocaleService({ ...system, ...stores });
  const base = { ...system, ...stores, catalog, locales, easel: new Easel() };
  return { ...base, sessions: new FormSessions(base), pdfBuilder: new CapturedPdfBuilder(base) };
}

/** Wires one app to its ports. Each service is made once, when it is first asked for. */
export function assembleServices({ dayPicker, ...system }: AppPorts): ServiceResolver {
  const scope = container.createChildContainer();
  const core = createCore(system);

  function registerFactory<Service>({ key }: ServiceToken<Service>, factory: () => Service): void {
    scope.register(key, { useFactory: instanceCachingFactory(factory) });
  }

  const resolveService: ServiceResolver = token => {
    const { key, create } = token;
    if (create && !scope.isRegistered(key)) {
      registerFactory(token, () => create(core, resolveService));
    }
    return scope.resolve(key);
  };

  registerFactory(dayPickerToken, () => dayPicker);
  registerFactory(formTypesToken, () => formTypes);
  registerFactory(backupSectionsToken, () => backupSectionTokens.map(resolveService));
  registerFactory(priceSuggestionsToken, () => resolveService(priceListStoreToken));
  return resolveService;
}
