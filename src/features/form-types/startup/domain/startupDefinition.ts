import type { FormDefinition } from '../../../../domain/FormDefinition';
import { joinParts } from '../../../../domain/services/text';
import { buildStartupBlocks, formatFailureNotice } from './startupBlocks';
import { startupSchema, type StartupData } from './StartupData';

export const startupDefinition: FormDefinition<StartupData> = {
  type: 'startup',
  name: 'Start-up Report',
  purpose: 'Readings and checks on new equipment',
  defaultPrefix: 'SR-',
  schema: startupSchema,
  signedBy: { role: 'technician', roleName: 'Technician', signer: 'from' },

  blank: () => ({
    equipmentType: '',
    equipment: '',
    model: '',
    serial: '',
    unitTag: '',
    make: '',
    location: '',
    showRatedInputs: false,
    readings: [],
    checks: [],
    deficiencies: '',
  }),
  needsSignature: () => true,
  listTitle: ({ unitTag, equipment }) => joinParts([unitTag, equipment]),
  keyDetails: ({ unitTag, equipment, model, serial }) => [
    { label: 'Equipment', value: joinParts([unitTag, equipment]) },
    { label: 'Serial', value: serial },
    { label: 'Model', value: model },
  ],
  blocks: buildStartupBlocks,
  getNotice: ({ checks }) => formatFailureNotice(checks),
  fieldKinds: { showRatedInputs: 'tracking' },
  duplicate: data => ({
    ...data,
    serial: '',
    unitTag: '',
    readings: data.readings.map(reading => ({ ...reading, value: null })),
    checks: data.checks.map(check => ({ ...check, result: null })),
    deficiencies: '',
  }),
};
