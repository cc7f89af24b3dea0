import { msg } from '@lingui/core/macro';
import type { FormDefinition } from '../../../../domain/FormDefinition';
import type { Locale } from '../../../../domain/locale';
import { listCrewSuggestions } from '../../../../domain/services/signing';
import { controlVocabulary, hazardVocabulary } from '../../commonHazards';
import {
  addendumRules,
  formatAddendumNotice,
  formatHazardNames,
  getAddendumTitle,
  reviewAddenda,
} from './addenda';
import { assessmentType } from './assessmentRows';
import { buildHazardBlocks } from './buildHazardBlocks';
import {
  hazardSchema,
  listAllHazards,
  listUnratedIndexes,
  riskNames,
  risksDescending,
  unratedRiskName,
  type HazardData,
  type HazardRow,
} from './HazardData';
import { ppeVocabulary } from './ppeVocabulary';
import { hasOnlyEmergencyDetails, prefillEmergencyDetails } from './prefillEmergencyDetails';

/** Includes the count of unrated rows, since any of them may exceed the highest rating. */
function describeHighestRisk(hazards: HazardRow[], { t }: Locale): string {
  const risks = hazards.map(({ risk }) => risk);
  const highestRisk = risksDescending.find(risk => risks.includes(risk));
  if (!highestRisk) {
    return t(unratedRiskName);
  }
  const unratedCount = risks.filter(risk => risk === null).length;
  const riskName = t(riskNames[highestRisk]);
  return unratedCount > 0 ? t(msg`${riskName} (${unratedCount} not rated)`) : riskName;
}

export const hazardDefinition: FormDefinition<HazardData> = {
  type: assessmentType,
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
  fieldKinds: { addenda: 'addition' },
  sections: addendumRules,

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
    nearestHospital: '',
    permits: '',
    addenda: [],
  }),
  prefillData: prefillEmergencyDetails,
  projectFields: ['musterPoint', 'emergencyContact', 'nearestHospital'],
  needsSignature: () => true,
  listTitle: ({ task }) => task,
  keyDetails: (data, context) => {
    const { locale } = context;
    const { t } = locale;
    return [
      { label: t(msg`Task`), value: data.task },
      { label: t(msg`Highest risk`), value: describeHighestRisk(listAllHazards(data), locale) },
      { label: t(msg`Location`), value: data.location },
      ...data.addenda.map((addendum, index) => ({
        label: t(getAddendumTitle(index + 1)),
        value: formatHazardNames(addendum, context),
      })),
    ];
  },
  blocks: buildHazardBlocks,
  getNotice: formatAddendumNotice,
  listReviewItems: data => [
    ...(hasOnlyEmergencyDetails(data)
      ? [{ path: 'task', message: msg`This assessment has no task and no hazards.` }]
      : []),
    ...listUnratedIndexes(data.hazards).map(index => ({
      path: `hazards.${index}.risk`,
      message: msg`Hazard ${{ rowNumber: index + 1 }} has no risk rating.`,
    })),
    ...reviewAddenda(data),
  ],
  duplicate: data => ({ ...data, time: '', hazards: listAllHazards(data), addenda: [] }),
  suggestions: [
    { category: 'crew', listSuggestions: ({ workers }) => listCrewSuggestions(workers) },
  ],
};
