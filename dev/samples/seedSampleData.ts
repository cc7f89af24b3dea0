import { keepScene } from '../../src/application/keepImage';
import { photoQuality } from '../../src/application/ports/PhotoSource';
import type { ServiceResolver } from '../../src/application/ServiceToken';
import { editFields } from '../../src/domain/commands/editCommands';
import type { JobProject } from '../../src/domain/entities/JobProject';
import { dayOf, daysAfter } from '../../src/domain/services/calendar';
import { saveSettingsToken } from '../../src/features/company/application/SaveSettingsUseCase';
import { sendFormsToken } from '../../src/features/delivery/application/SendFormsUseCase';
import { startFormToken } from '../../src/features/forms/application/StartFormUseCase';
import { saveProjectToken } from '../../src/features/projects/application/SaveProjectUseCase';
import { signFormToken } from '../../src/features/signatures/application/SignFormUseCase';
import { coreToken } from '../coreToken';
import { acceptingPrompts } from '../standIns/acceptingPrompts';
import { createSampleRfi, sampleOrder, sampleTransmittal, sampleWorkOrder } from './officeForms';
import type { SampleClock } from './SampleClock';
import { clinicProject, sampleCompany, schoolProject } from './sampleCompany';
import type { SampleForm } from './SampleForm';
import { createSignatureScene, ductPhotoScene, logoScene } from './sampleScenes';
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
  await services(coreToken).sessions.runCommand(
    formId,
    editFields({
      to: project.contacts[0] ?? null,
      data: { ...(data as object), ...sample.data },
      photos: sample.photos ?? [],
    }),
  );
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

/** Adds two projects and one form of each type through the use cases. Keeps an existing company. */
export async function seedSampleData(services: ServiceResolver, clock: SampleClock): Promise<void> {
  const core = services(coreToken);
  if (!(await core.companyStore.get()).name) {
    const logoUri = await keepScene(core, logoScene, logoScene.width, { format: 'png' });
    await services(saveSettingsToken).saveCompany({ ...sampleCompany, logoUri, logoAspect: 1 });
  }
  const projects = {
    clinic: await services(saveProjectToken).add(clinicProject),
    school: await services(saveProjectToken).add(schoolProject),
  };
  const photoUri = await keepScene(core, ductPhotoScene, ductPhotoScene.width, {
    format: 'jpg',
    quality: photoQuality,
  });
  const samples: SampleForm[] = [
    sampleTransmittal,
    createSampleRfi(photoUri, daysAfter(dayOf(clock.getTime()), -2)),
    sampleToolbox,
    sampleStartup,
    sampleHazard,
    sampleOrder,
    sampleWorkOrder,
  ];
  for (const sample of samples) {
    clock.setTime(sample.daysAgo, sample.hour, 10);
    await seedForm(services, sample, projects[sample.project]);
  }
}
