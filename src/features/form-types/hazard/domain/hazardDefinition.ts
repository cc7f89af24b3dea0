import { msg } from '@lingui/core/macro';
import type { FormDefinition } from '../../../../domain/FormDefinition';
import type { Locale } from '../../../../domain/locale';
import { listCrewSuggestions } from '../../../../domain/services/signing';
import { isBlankRow } from '../../../../domain/services/text';
import { controlVocabulary, hazardVocabulary } from '../../commonHazards';
import { buildHazardBlocks } from './buildHazardBlocks';
import {
  hazardSchema,
  riskNames,
  unratedRiskName,
  type HazardData,
  type HazardRow,
} from './HazardData';
import { ppeVocabulary } from './ppeVocabulary';

const risksDescending = ['high', 'medium', 'low'] as const;

/** Includes the count of unrated rows, since any of them may exceed the highest rating. */
function describeHighestRisk(hazards: HazardRow[], { t }: Locale): string {
  const risks = hazards.filter(row => !isBlankRow(row)).map(({ risk }) => risk);
  const highestRisk = risksDescending.find(risk => risks.includes(risk));
  if (!highestRisk) {
    return t(unratedRiskName);
  }
  const unratedCount = risks.filter(risk => risk === null).length;
  const riskName = t(riskNames[highestRisk]);
  return unratedCount > 0 ? t(msg`${riskName} (${unratedCount} not rated)`) : riskName;
}

export const hazardDefinition: FormDefinition<HazardData> = {
  type: 'hazard',
  name: msg`Hazard Assessment`,
  purpose: msg`Risks and controls before a task`,
  standingRecipientsLabel: msg`Use for every Hazard Assessment on this project`,
  isSafetyForm: true,
  defaultPrefix: 'HA-',
  schema: hazardSchema,
  vocabularies: [hazardVocabulary, controlVocabulary, ppeVocabulary],
  signedBy: {
    role: 'worker',
    roleName: msg`Worker`,
    title: msg`Workers`,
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
  keyDetails: ({ task, hazards, location }, { locale }) => [
    { label: locale.t(msg`Task`), value: task },
    { label: locale.t(msg`Highest risk`), value: describeHighestRisk(hazards, locale) },
    { label: locale.t(msg`Location`), value: location },
  ],
  blocks: buildHazardBlocks,
  listReviewItems: ({ hazards }) =>
    hazards.flatMap((row, index) =>
      row.risk === null && !isBlankRow(row)
        ? [
            {
              path: `hazards.${index}.risk`,
              message: msg`Hazard ${{ rowNumber: index + 1 }} has no risk rating.`,
            },
          ]
        : [],
    ),
  duplicate: data => ({ ...data, time: '' }),
  suggestions: [
    { category: 'crew', listSuggestions: ({ workers }) => listCrewSuggestions(workers) },
  ],
};
