import type { Core } from '../../src/application/Core';
import { keepScene } from '../../src/application/keepImage';
import { keptPath } from '../../src/application/keptFiles';
import { photoQuality } from '../../src/application/ports/PhotoSource';
import type { ServiceResolver } from '../../src/application/ServiceToken';
import { editFields } from '../../src/domain/commands/editCommands';
import type { JobProject } from '../../src/domain/entities/JobProject';
import { dayOf, daysAfter, stampOf } from '../../src/domain/services/calendar';
import { saveSettingsToken } from '../../src/features/company/application/SaveSettingsUseCase';
import { sendFormsToken } from '../../src/features/delivery/application/SendFormsUseCase';
import { startFormToken } from '../../src/features/forms/application/StartFormUseCase';
import { importPricesToken } from '../../src/features/price-list/application/ImportPricesUseCase';
import { saveProjectToken } from '../../src/features/projects/application/SaveProjectUseCase';
import { signFormToken } from '../../src/features/signatures/application/SignFormUseCase';
import { coreToken } from '../coreToken';
import { acceptingPrompts } from '../standIns/acceptingPrompts';
import { createSampleRfi, sampleOrder, sampleTransmittal, sampleWorkOrder } from './officeForms';
import { createSampleIncident, sampleChecklist, sampleDailyReport } from './reportForms';
import type { SampleClock } from './SampleClock';
import { clinicProject, sampleCompany, schoolProject } from './sampleCompany';
import type { SampleForm } from './SampleForm';
import { samplePrices } from './samplePrices';
import { createSignatureScene, ductPhotoScene, ductPlanScene, logoScene } from './sampleScenes';
import { sampleHazard, sampleStartup, sampleToolbox } from './siteForms';

async function seedForm(
  services: ServiceResolver,
  sample: SampleForm,
  project: JobProject,
): Promise<void> {
  const { id: formId, data } = await services(startFormToken).execute({
    type: sample.type,
    projectId: project.id,
  });
  const { sessions, now, catalog } = services(coreToken);
  const timestamp = { origin: 'camera', time: stampOf(now()) };
  await sessions.runCommand(
    formId,
    editFields({
      to: catalog.of(sample.type).isConfidential ? null : (project.contacts[0] ?? null),
      data: { ...(data as object), ...sample.data },
      photos: (sample.photos ?? []).map(photo => ({ ...photo, timestamp })),
      attachments: sample.attachments ?? [],
    }),
  );
  if (sample.signerNames) {
    await services(signFormToken).checkForm(formId, acceptingPrompts);
  }
  for (const signerName of sample.signerNames ?? []) {
    await services(signFormToken).execute(
      { formId, signerName, language: 'en', ink: createSignatureScene(signerName) },
      acceptingPrompts,
    );
  }
  if (sample.isSent) {
    await services(sendFormsToken).emailForms([formId], acceptingPrompts);
  }
}

/** Oldest first. A registered type that has no written sample gets a blank form. */
async function createSamples(core: Core): Promise<SampleForm[]> {
  const today = dayOf(core.now());
  const jpegFormat = { format: 'jpg', quality: photoQuality } as const;
  const photoUri = await keepScene(core, ductPhotoScene, ductPhotoScene.width, jpegFormat);
  const path = keptPath(core, 'attachments', 'jpg');
  await core.files.move(
    await core.easel.paint(ductPlanScene, ductPlanScene.width, jpegFormat),
    path,
  );
  const drawing = {
    path,
    name: 'M-201.jpg',
    mimeType: 'image/jpeg',
    bytes: await core.files.sizeOf(path),
  };
  const writtenSamples: SampleForm[] = [
    { ...sampleTransmittal, attachments: [drawing] },
    createSampleRfi(photoUri, daysAfter(today, -2)),
    createSampleIncident(today),
    sampleToolbox,
    sampleStartup,
    sampleHazard,
    sampleChecklist,
    sampleOrder,
    sampleDailyReport,
    sampleWorkOrder,
  ];
  const blankSamples = core.catalog.all
    .filter(({ type }) => !writtenSamples.some(sample => sample.type === type))
    .map(({ type }): SampleForm => ({ type, project: 'school', daysAgo: 8, hour: 9, data: {} }));
  return [...blankSamples, ...writtenSamples];
}

/** Adds two projects and one form of each type through the use cases. Keeps an existing company. */
export async function seedSampleData(services: ServiceResolver, clock: SampleClock): Promise<void> {
  const core = services(coreToken);
  if (!(await core.companyStore.get()).name) {
    const logoUri = await keepScene(core, logoScene, logoScene.width, { format: 'png' });
    await services(saveSettingsToken).saveCompany({ ...sampleCompany, logoUri, logoAspect: 1 });
    await services(importPricesToken).importRows(
      samplePrices.map((price, index) => ({ ...price, rowNumber: index + 1 })),
    );
  }
  const projects = {
    clinic: await services(saveProjectToken).add(clinicProject),
    school: await services(saveProjectToken).add(schoolProject),
  };
  for (const sample of await createSamples(core)) {
    clock.setTime(sample.daysAgo, sample.hour, 10);
    await seedForm(services, sample, projects[sample.project]);
  }
}
