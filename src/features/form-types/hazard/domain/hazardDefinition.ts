import type { FormDefinition } from '../../../../domain/FormDefinition';
import { listCrewSuggestions } from '../../../../domain/services/signing';
import { isBlankRow } from '../../../../domain/services/text';
import { buildHazardBlocks } from './buildHazardBlocks';
import {
  hazardSchema,
  riskNames,
  unratedRiskName,
  type HazardData,
  type HazardRow,
} from './HazardData';

const risksDescending = ['high', 'medium', 'low'] as const;

/** Includes the count of unrated rows, since any of them may exceed the highest rating. */
function describeHighestRisk(hazards: HazardRow[]): string {
  const risks = hazards.filter(row => !isBlankRow(row)).map(({ risk }) => risk);
  const highestRisk = risksDescending.find(risk => risks.includes(risk));
  if (!highestRisk) {
    return unratedRiskName;
  }
  const unratedCount = risks.filter(risk => risk === null).length;
  return unratedCount > 0
    ? `${riskNames[highestRisk]} (${unratedCount} not rated)`
    : riskNames[highestRisk];
}

export const hazardDefinition: FormDefinition<HazardData> = {
  type: 'hazard',
  name: 'Hazard Assessment',
  purpose: 'Risks and controls before a task',
  defaultPrefix: 'HA-',
  schema: hazardSchema,
  signedBy: {
    role: 'worker',
    roleName: 'Worker',
    title: 'Workers',
    read: ({ workers }) => workers,
    write: (data, workers) => ({ ...data, workers }),
  },

  blank: () => ({
    task: '',
    location: '',
    hazards: [],
    ppe: [],
    otherPpe: '',
    workers: [],
    time: '',
    musterPoint: '',
    emergencyContact: '',
  }),
  needsSignature: () => true,
  listTitle: ({ task }) => task,
  keyDetails: ({ task, hazards, location }) => [
    { label: 'Task', value: task },
    { label: 'Highest risk', value: describeHighestRisk(hazards) },
    { label: 'Location', value: location },
  ],
  blocks: buildHazardBlocks,
  listReviewItems: ({ hazards }) =>
    hazards.flatMap((row, index) =>
      row.risk === null && !isBlankRow(row)
        ? [{ path: `hazards.${index}.risk`, message: `Hazard ${index + 1} has no risk rating.` }]
        : [],
    ),
  duplicate: data => ({ ...data, time: '' }),
  suggestions: [
    { category: 'crew', listSuggestions: ({ workers }) => listCrewSuggestions(workers) },
  ],
};
