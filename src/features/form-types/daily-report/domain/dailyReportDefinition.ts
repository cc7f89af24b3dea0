import { msg } from '@lingui/core/macro';
import type { FieldProblem, FormDefinition, PrintContext } from '../../../../domain/FormDefinition';
import { formatDecimal, formatInteger } from '../../../../domain/locale';
import type { Fact } from '../../../../domain/PdfBlock';
import { isBlankRow, joinParts, shorten } from '../../../../domain/services/text';
import {
  buildDailyReportBlocks,
  formatTemperature,
  type DefinitionLookup,
} from './buildDailyReportBlocks';
import {
  createBlankReport,
  createWorker,
  dailyReportSchema,
  dailyReportTypeKey,
  weatherVocabulary,
  type DailyReportData,
} from './DailyReportData';
import { listOtherForms, prefillReport } from './sameDayForms';
import { hasHours, listHourProblems, reviewWorkers, sumHours } from './workerHours';

/** The e-mail is a summary. The PDF prints each note in full. */
const maxDetailLength = 200;

function listKeyDetails(data: DailyReportData, { locale, resolveText }: PrintContext): Fact[] {
  const { t } = locale;
  const workers = data.workers.filter(worker => !isBlankRow(worker));
  return [
    {
      label: t(msg`Workers`),
      value: workers.length > 0 ? formatInteger(workers.length, locale) : '',
    },
    {
      label: t(msg`Total hours`),
      value: workers.some(hasHours) ? formatDecimal(sumHours(workers).total, locale) : '',
    },
    {
      label: t(msg`Weather`),
      value: joinParts([resolveText(data.weather), formatTemperature(data)], ', '),
    },
    { label: t(msg`Delays`), value: shorten(data.delays, maxDetailLength) },
    { label: t(msg`Extra work`), value: shorten(data.extraWork, maxDetailLength) },
  ];
}

const reviewWork = ({ work }: DailyReportData): FieldProblem[] =>
  work.some(({ description }) => description.trim())
    ? []
    : [{ path: 'work.0.description', message: msg`No work is described.` }];

/** `getDefinition` names the types of the other forms that a report lists. */
export const createDailyReportDefinition = (
  getDefinition: DefinitionLookup,
): FormDefinition<DailyReportData> => ({
  type: dailyReportTypeKey,
  name: msg`Daily Report`,
  purpose: msg`Crew, hours and the day’s work`,
  standingRecipientsLabel: msg`Use for every Daily Report on this project`,
  defaultPrefix: 'DR-',
  schema: dailyReportSchema,
  vocabularies: [weatherVocabulary],
  signedBy: { role: 'foreman', roleName: msg`Foreman`, signer: 'from', optional: true },

  blank: createBlankReport,
  prefillData: prefillReport,
  projectFields: ['workers'],
  refreshData: (data, projectForms) => ({ ...data, otherForms: listOtherForms(projectForms) }),
  needsSignature: () => false,
  listTitle: ({ work }) => work.map(({ description }) => description.trim()).find(Boolean) ?? '',
  keyDetails: listKeyDetails,
  blocks: (data, context) => buildDailyReportBlocks(data, context, getDefinition),
  problems: ({ workers }) => listHourProblems(workers),
  listReviewItems: data => [...reviewWorkers(data.workers), ...reviewWork(data)],
  // Copied hours or work would misstate the new day if nobody changed them.
  duplicate: ({ temperatureUnit, workers, work, equipment }) => ({
    ...createBlankReport(),
    temperatureUnit,
    workers: workers.filter(({ name }) => name.trim()).map(({ name }) => createWorker(name)),
    work: work.map(({ location }) => ({ location, description: '' })),
    equipment,
  }),
  suggestions: [
    {
      category: 'crew',
      listSuggestions: ({ workers }) => workers.map(({ name }) => ({ text: name, cells: {} })),
    },
  ],
});
