import type { ServiceLookup } from '../../src/app/assembleServices';
import { keepScene } from '../../src/application/keepImage';
import { photoQuality } from '../../src/application/ports/PhotoSource';
import { editsOf } from '../../src/domain/entities/FieldForm';
import type { JobProject } from '../../src/domain/entities/JobProject';
import { dayOf, daysAfter } from '../../src/domain/services/calendar';
import { slotsOf } from '../../src/domain/services/signing';
import { createSampleRfi, sampleOrder, sampleTransmittal, sampleWorkOrder } from './officeForms';
import type { SampleClock } from './SampleClock';
import { clinicProject, sampleCompany, schoolProject } from './sampleCompany';
import type { SampleForm } from './SampleForm';
import { createSignatureScene, ductPhotoScene, logoScene } from './sampleScenes';
import { sampleHazard, sampleStartup, sampleToolbox } from './siteForms';

async function seedForm(
  services: ServiceLookup,
  sample: SampleForm,
  project: JobProject,
): Promise<void> {
  const draft = await services('forms').start.execute({ type: sample.type, projectId: project.id });
  const form = await services('forms').saveEdits.execute(draft.id, {
    ...editsOf(draft),
    to: project.contacts[0] ?? null,
    data: { ...(draft.data as object), ...sample.data },
  });

  const slots = slotsOf(form, services('core').catalog.of(form.type));
  for (const signerName of sample.signerNames ?? []) {
    await services('signForm').execute({
      formId: form.id,
      signatureId: slots.find(({ slot }) => slot.name === signerName)?.slot.signatureId,
      signerName,
      ink: createSignatureScene(signerName),
    });
  }

  if (sample.isSent) {
    const { deliver } = services('delivery');
    await deliver.recordSent(await deliver.pack(form.id));
  }
}

/** Adds two projects and one form of each type through the use cases. Keeps an existing company. */
export async function seedSampleData(services: ServiceLookup, clock: SampleClock): Promise<void> {
  const core = services('core');
  if (!(await core.companyStore.get()).name) {
    const logoUri = await keepScene(core, logoScene, logoScene.width, { format: 'png' });
    await services('settings').company({ ...sampleCompany, logoUri, logoAspect: 1 });
  }
  const projects = {
    clinic: await services('projects').save.add(clinicProject),
    school: await services('projects').save.add(schoolProject),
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
