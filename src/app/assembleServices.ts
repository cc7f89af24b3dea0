import 'reflect-metadata';
import { container, instanceCachingFactory } from 'tsyringe';
import { CleanUpFilesUseCase } from '../application/CleanUpFilesUseCase';
import type { Core } from '../application/Core';
import { Easel } from '../application/Easel';
import type { PdfBuilder } from '../application/ports/PdfBuilder';
import { SuggestionIndex } from '../application/SuggestionIndex';
import type { FormTypeModule } from '../components';
import { FormCatalog } from '../domain/FormCatalog';
import { createBackupServices, type BackupServices } from '../features/backup';
import { SaveSettingsUseCase } from '../features/company';
import { CrashLog } from '../features/crash-reports';
import { deliveryServices, type DeliveryServices } from '../features/delivery';
import { CapturedPdfBuilder } from '../features/documents';
import { formTypes } from '../features/form-types';
import { formServices, type FormServices } from '../features/forms';
import { AddPhotoUseCase } from '../features/photos';
import { projectServices, type ProjectServices } from '../features/projects';
import { SignFormUseCase } from '../features/signatures';
import type { AppPorts, DayPicker } from '../infrastructure/AppPorts';
import { openStores } from '../infrastructure/storage/openStores';

export interface Services {
  core: Core;
  cleanUpFiles: CleanUpFilesUseCase;
  crashLog: CrashLog;
  dayPicker: DayPicker;
  formTypes: readonly FormTypeModule[];
  forms: FormServices;
  backup: BackupServices;
  suggestions: SuggestionIndex;
  addPhoto: AddPhotoUseCase;
  projects: ProjectServices;
  settings: SaveSettingsUseCase;
  signForm: SignFormUseCase;
  pdfBuilder: PdfBuilder;
  delivery: DeliveryServices;
}

export type ServiceLookup = <Name extends keyof Services>(name: Name) => Services[Name];

/** Wires one app to its ports. Each service is made once, when it is first asked for. */
export function assembleServices({ keyValue, dayPicker, ...system }: AppPorts): ServiceLookup {
  const scope = container.createChildContainer();
  const get: ServiceLookup = name => scope.resolve(name);

  const factories: { [Name in keyof Services]: () => Services[Name] } = {
    core: () => {
      const catalog = new FormCatalog(formTypes.map(({ definition }) => definition));
      return { ...system, ...openStores(keyValue, catalog), catalog, easel: new Easel() };
    },
    cleanUpFiles: () => new CleanUpFilesUseCase(get('core')),
    crashLog: () => new CrashLog(get('core')),
    dayPicker: () => dayPicker,
    formTypes: () => formTypes,
    forms: () => formServices(get('core')),
    suggestions: () => new SuggestionIndex(get('core')),
    addPhoto: () => new AddPhotoUseCase(get('core')),
    backup: () => createBackupServices(get('core')),
    projects: () => projectServices(get('core')),
    settings: () => new SaveSettingsUseCase(get('core')),
    signForm: () => new SignFormUseCase(get('core')),
    pdfBuilder: () => new CapturedPdfBuilder(get('core')),
    delivery: () => deliveryServices(get('core'), get('pdfBuilder')),
  };

  for (const [name, factory] of Object.entries(factories)) {
    scope.register<unknown>(name, { useFactory: instanceCachingFactory<unknown>(factory) });
  }
  return get;
}
