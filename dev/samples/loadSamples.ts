import { assembleServices } from '../../src/app/assembleServices';
import type { AppPorts } from '../../src/infrastructure/AppPorts';

/** Fills the store through the app's own use cases. */
export async function loadSamples(ports: AppPorts): Promise<void> {
  const services = assembleServices(ports);
  await services('settings').company({
    name: 'Northline Mechanical Ltd.',
    addressLines: ['1840 Foundry Road', 'Burnaby, BC V5A 3C8'],
    phone: '604-555-0142',
    email: 'office@northline.example',
    defaultTaxPct: 5,
  });
  await services('projects').save.add({
    name: 'Harbour View Clinic',
    jobNumber: '2614',
    contacts: [
      {
        id: ports.newId(),
        name: 'Dana Whitfield',
        role: 'Project manager',
        email: 'dana@harbourview.example',
      },
    ],
  });
}
