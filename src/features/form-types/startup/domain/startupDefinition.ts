import { msg } from '@lingui/core/macro';
import type { FormDefinition } from '../../../../domain/FormDefinition';
import { isBlankCell, joinParts } from '../../../../domain/services/text';
import { formatFailureNotice } from '../../checks/domain/checkResults';
import { incrementTag } from './incrementTag';
import { readingUnitVocabulary } from './readingUnits';
import { buildStartupBlocks } from './startupBlocks';
import { startupSchema, type StartupData } from './StartupData';
import { checkVocabulary, equipmentVocabulary, readingVocabulary } from './startupVocabularies';

/** Keeps what identical units share: the equipment, the rows and the rated values. */
const clearUnitResults = (data: StartupData): StartupData => ({
  ...data,
  serial: '',
  unitTag: '',
  readings: data.readings.map(reading => ({ ...reading, value: null })),
  checks: data.checks.map(check => ({ ...check, result: null })),
  deficiencies: '',
});

export const startupDefinition: FormDefinition<StartupData> = {
  type: 'startup',
  name: msg`Start-up Report`,
  purpose: msg`Readings and checks on new equipment`,
  standingRecipientsLabel: msg`Use for every Start-up Report on this project`,
  defaultPrefix: 'SR-',
  schema: startupSchema,
  vocabularies: [equipmentVocabulary, readingVocabulary, readingUnitVocabulary, checkVocabulary],
  signedBy: { role: 'technician', roleName: msg`Technician`, signer: 'from' },

  blank: () => ({
    equipmentType: '',
    equipment: '',
    model: '',
    serial: '',
    unitTag: '',
    make: '',
    location: '',
    refrigerant: '',
    printsComputedReadings: true,
    showRatedInputs: false,
    readings: [],
    checks: [],
    deficiencies: '',
  }),
  needsSignature: () => true,
  listTitle: ({ unitTag, equipment }) => [unitTag, equipment].filter(part => !isBlankCell(part)),
  keyDetails: ({ unitTag, equipment, model, serial }, { locale, resolveText }) => [
    { label: locale.t(msg`Equipment`), value: joinParts([unitTag, resolveText(equipment)]) },
    { label: locale.t(msg`Serial`), value: serial },
    { label: locale.t(msg`Model`), value: model },
  ],
  blocks: buildStartupBlocks,
  getNotice: ({ checks }, context) => formatFailureNotice(checks, context),
  fieldKinds: { showRatedInputs: 'tracking', printsComputedReadings: 'printedTracking' },
  duplicate: clearUnitResults,
  followOn: data => ({
    label: msg`Next unit`,
    data: { ...clearUnitResults(data), unitTag: incrementTag(data.unitTag) },
  }),
};
