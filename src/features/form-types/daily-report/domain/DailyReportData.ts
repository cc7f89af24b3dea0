import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';
import { idSchema } from '../../../../domain/entities/primitives';
import { defineVocabulary } from '../../../../domain/Vocabulary';

export const dailyReportTypeKey = 'dailyReport';

export const weatherVocabulary = defineVocabulary('weather', {
  sunny: msg`Sunny`,
  partlyCloudy: msg`Partly cloudy`,
  overcast: msg`Overcast`,
  lightRain: msg`Light rain`,
  heavyRain: msg`Heavy rain`,
  thunderstorm: msg`Thunderstorm`,
  snow: msg`Snow`,
  freezingRain: msg`Freezing rain`,
  fog: msg`Fog`,
  highWind: msg`High wind`,
  smoke: msg`Wildfire smoke`,
});

// eslint-disable-next-line lingui/no-unlocalized-strings -- The same in every language.
export const temperatureSymbols = { celsius: '°C', fahrenheit: '°F' };

const workerHoursSchema = z.object({
  name: z.string(),
  regularHours: numericInputSchema,
  overtimeHours: numericInputSchema,
});
export type WorkerHours = z.infer<typeof workerHoursSchema>;

const workEntrySchema = z.object({ location: z.string(), description: z.string() });
export type WorkEntry = z.infer<typeof workEntrySchema>;

const formReferenceSchema = z.object({
  // The pattern keeps it out of the search index, so that a number finds only its own form.
  number: z.string().regex(/\d/),
  type: idSchema,
  kind: idSchema.nullable(),
});
export type FormReference = z.infer<typeof formReferenceSchema>;

export const dailyReportSchema = z.object({
  weather: formTextSchema,
  /** Text, so that it can be a range. */
  temperature: z.string(),
  temperatureUnit: z.enum(['celsius', 'fahrenheit']).nullable(),
  workers: z.array(workerHoursSchema),
  work: z.array(workEntrySchema),
  delays: z.string(),
  deliveries: z.string(),
  equipment: z.string(),
  visitors: z.string(),
  extraWork: z.string(),
  /** The project's other forms of that day, as of the draft's last preview, signing or sending. */
  otherForms: z.array(formReferenceSchema),
});
export type DailyReportData = z.infer<typeof dailyReportSchema>;

/** The free-text sections, in the order of the editor and the PDF. */
export const noteFields = [
  { name: 'delays', label: msg`Delays` },
  { name: 'extraWork', label: msg`Extra work` },
  { name: 'deliveries', label: msg`Deliveries` },
  { name: 'equipment', label: msg`Equipment on site` },
  { name: 'visitors', label: msg`Visitors and inspections` },
] as const;

export const createWorker = (name = ''): WorkerHours => ({
  name,
  regularHours: null,
  overtimeHours: null,
});

export const createBlankReport = (): DailyReportData => ({
  weather: '',
  temperature: '',
  temperatureUnit: null,
  workers: [],
  work: [{ location: '', description: '' }],
  delays: '',
  deliveries: '',
  equipment: '',
  visitors: '',
  extraWork: '',
  otherForms: [],
});
