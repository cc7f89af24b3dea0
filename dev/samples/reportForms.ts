import { builtInChecklists } from '../../src/features/form-types/checklist/domain/builtInChecklists';
import type { ChecklistData } from '../../src/features/form-types/checklist/domain/ChecklistData';
import {
  weatherVocabulary,
  type DailyReportData,
} from '../../src/features/form-types/daily-report/domain/DailyReportData';
import {
  treatmentVocabulary,
  type IncidentData,
} from '../../src/features/form-types/incident/domain/IncidentData';
import { daysAfter } from '../../src/domain/services/calendar';
import type { SampleForm } from './SampleForm';

export const sampleDailyReport: SampleForm<DailyReportData> = {
  type: 'dailyReport',
  project: 'clinic',
  daysAgo: 1,
  hour: 14,
  data: {
    weather: weatherVocabulary.entries.lightRain,
    temperature: '6 to 9',
    temperatureUnit: 'celsius',
    workers: [
      { name: 'Sam Okafor', regularHours: 8, overtimeHours: null },
      { name: 'Łukasz Nowak', regularHours: 8, overtimeHours: 1.5 },
      { name: 'Mei Tanaka', regularHours: 8, overtimeHours: 1.5 },
      { name: 'José Ortega', regularHours: 6.5, overtimeHours: null },
    ],
    work: [
      { location: 'Level 2 corridor', description: 'Hung 80 ft of supply main, grids B to D' },
      {
        location: 'Mechanical room',
        description: 'Set the air handler on its pads and started the return plenum',
      },
    ],
    delays: 'Waited 45 minutes for the hoist.',
    deliveries: 'Twelve lengths of spiral and two fire dampers.',
    equipment: 'One scissor lift, one duct lift.',
  },
  signerNames: ['Sam Okafor'],
};

export const createSampleIncident = (today: string): SampleForm<IncidentData> => ({
  type: 'incident',
  project: 'clinic',
  daysAgo: 5,
  hour: 11,
  data: {
    kind: 'injury',
    occurredOn: daysAfter(today, -5),
    time: '9:40',
    location: 'Loading bay',
    people: 'José Ortega, apprentice, Northline Mechanical',
    activity: 'Unloading duct from the shop truck.',
    description: 'A section slid off the cart, and he caught it by its raw edge.',
    injury: 'A 2 cm cut on the left forearm.',
    injurySource: 'Raw edge of a duct',
    treatment: treatmentVocabulary.entries.firstAid,
    treatmentLocation: 'Site office',
    witnesses: 'Mei Tanaka',
    cause: 'The load was not strapped to the cart.',
    actions: [
      { action: 'Put straps on both carts', owner: 'Sam Okafor', dueOn: daysAfter(today, -3) },
    ],
  },
  signerNames: ['Sam Okafor'],
});

const [liftTemplate] = builtInChecklists;

export const sampleChecklist: SampleForm<ChecklistData> = {
  type: 'checklist',
  project: 'clinic',
  daysAgo: 1,
  hour: 8,
  data: {
    name: liftTemplate?.name,
    subject: 'Rental lift 114',
    items: liftTemplate?.items.map((item, index) =>
      index === 0
        ? { ...item, result: 'fail', note: 'The gate does not latch. Tagged out.' }
        : { ...item, result: 'pass' },
    ),
  },
  signerNames: ['Mei Tanaka'],
};
