import { blankCompany } from '../../src/domain/entities/Company';
import type { CrewMember } from '../../src/domain/entities/Signature';
import { controlVocabulary, hazardVocabulary } from '../../src/features/form-types/commonHazards';
import type { HazardData } from '../../src/features/form-types/hazard/domain/HazardData';
import { ppeVocabulary } from '../../src/features/form-types/hazard/domain/ppeVocabulary';
import { applyEquipmentTemplate } from '../../src/features/form-types/startup/domain/applyEquipmentTemplate';
import type { StartupData } from '../../src/features/form-types/startup/domain/StartupData';
import { startupDefinition } from '../../src/features/form-types/startup/domain/startupDefinition';
import { checkVocabulary } from '../../src/features/form-types/startup/domain/startupVocabularies';
import type { ToolboxData } from '../../src/features/form-types/toolbox/domain/ToolboxData';
import type { SampleForm } from './SampleForm';

const hazards = hazardVocabulary.entries;
const controls = controlVocabulary.entries;
const ppe = ppeVocabulary.entries;

const crewNames = ['Sam Okafor', 'Łukasz Nowak', 'Mei Tanaka', 'José Ortega'];

const crew: CrewMember[] = crewNames.map((name, index) => ({
  signatureId: `crew-${index}`,
  name,
  company: '',
}));

export const sampleToolbox: SampleForm<ToolboxData> = {
  type: 'toolbox',
  project: 'clinic',
  daysAgo: 4,
  hour: 7,
  data: {
    topic: 'Ladder safety',
    notes: 'Inspect before use. Keep three points of contact. Stay off the top two steps.',
    actions: 'Sam to tag out the cracked 8 ft stepladder.',
    attendees: crew,
    ledBy: 'Sam Okafor',
  },
  signerNames: crewNames.slice(0, 3),
};

export const sampleHazard: SampleForm<HazardData> = {
  type: 'hazard',
  project: 'clinic',
  daysAgo: 1,
  hour: 7,
  data: {
    task: 'Hang supply duct in the level 2 corridor',
    location: 'Level 2, grids B to E',
    hazards: [
      { hazard: hazards.lift, risk: 'medium', control: controls.lift },
      { hazard: hazards.sharpMetal, risk: 'medium', control: controls.sharpMetal },
      {
        hazard: hazards.overheadWork,
        risk: 'high',
        control: 'Barricade both ends of the corridor',
      },
    ],
    ppe: [ppe.hardHat, ppe.safetyGlasses, ppe.safetyBoots, ppe.cutResistantGloves],
    workers: crew,
    musterPoint: 'North gate',
  },
  signerNames: crewNames,
};

const furnaceTemplate = applyEquipmentTemplate(startupDefinition.blank(blankCompany), 'furnace');
const furnaceValues = [207, 208, 206, 24.6, 3.1, 7, 3.5, 48, -0.35, 18, 3.2];

export const sampleStartup: SampleForm<StartupData> = {
  type: 'startup',
  project: 'school',
  daysAgo: 2,
  hour: 13,
  data: {
    ...furnaceTemplate,
    equipment: 'Shop unit heater',
    unitTag: 'UH-2',
    model: 'GH-150',
    serial: '26K04471',
    readings: furnaceTemplate.readings.map((reading, index) => ({
      ...reading,
      value: furnaceValues[index] ?? null,
    })),
    checks: furnaceTemplate.checks.map(({ label }) => ({
      label,
      result: label === checkVocabulary.entries.clearances ? 'fail' : 'pass',
    })),
    deficiencies: 'Shelving is 4 in from the flue. The owner will move it.',
  },
  signerNames: ['Sam Okafor'],
};
