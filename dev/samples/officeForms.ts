import type { OrderData } from '../../src/features/form-types/order/domain/OrderData';
import type { RfiData } from '../../src/features/form-types/rfi/domain/RfiData';
import type { TransmittalData } from '../../src/features/form-types/transmittal/domain/TransmittalData';
import { unitVocabulary } from '../../src/features/form-types/units';
import { termsVocabulary } from '../../src/features/form-types/work-order/domain/paymentTerms';
import type { WorkOrderData } from '../../src/features/form-types/work-order/domain/WorkOrderData';
import { createFitting, materialVocabulary } from '../../src/features/fittings';
import type { InkMark } from '../../src/features/ink';
import type { SampleForm } from './SampleForm';

const units = unitVocabulary.entries;

export const sampleTransmittal: SampleForm<TransmittalData> = {
  type: 'transmittal',
  project: 'clinic',
  daysAgo: 7,
  hour: 10,
  data: {
    items: [
      { desc: 'Level 2 duct shop drawings', docNo: 'M-201', revision: 'B', copies: 2 },
      { desc: 'Fire damper schedule', docNo: 'M-601', revision: 'A', copies: 1 },
    ],
    purposes: ['approval'],
    remarks: 'Please return one stamped set before we start fabrication.',
  },
  isSent: true,
};

export function createSampleRfi(photoUri: string, neededBy: string): SampleForm<RfiData> {
  const marks: InkMark[] = [
    { kind: 'arrow', colour: 'red', start: { x: 1300, y: 800 }, end: { x: 1050, y: 620 } },
    { kind: 'label', colour: 'red', centre: { x: 1330, y: 845 }, text: '6 in clash' },
  ];
  return {
    type: 'rfi',
    project: 'clinic',
    daysAgo: 6,
    hour: 14,
    data: {
      subject: 'Supply duct clashes with beam at C4',
      question:
        'The 24×12 supply main on M-201 runs into the steel beam at grid C4. May we drop below it?',
      suggestion: 'Offset down 8 in and lower the corridor ceiling to 8 ft 6 in.',
      neededBy,
      scheduleImpact: true,
      drawing: 'M-201',
    },
    photos: [
      {
        uri: photoUri,
        caption: 'Looking east at C4',
        width: 1600,
        height: 1200,
        marks,
        timestamp: null,
      },
    ],
    isSent: true,
  };
}

export const sampleOrder: SampleForm<OrderData> = {
  type: 'order',
  project: 'clinic',
  daysAgo: 1,
  hour: 11,
  data: {
    lines: [
      { qty: 12, unit: units.length, desc: '8 in spiral duct' },
      { qty: 2, unit: units.pail, desc: 'Duct sealant' },
    ],
    sketchStrokes: [
      {
        kind: 'pen',
        colour: 'black',
        points: '60,120 300,120 300,220 200,220 200,320 60,320 60,120',
      },
      { kind: 'label', colour: 'blue', centre: { x: 180, y: 100 }, text: '48' },
      { kind: 'label', colour: 'blue', centre: { x: 36, y: 220 }, text: '40' },
      { kind: 'label', colour: 'blue', centre: { x: 130, y: 340 }, text: '28' },
      { kind: 'label', colour: 'blue', centre: { x: 324, y: 170 }, text: '20' },
      { kind: 'label', colour: 'red', centre: { x: 180, y: 170 }, text: 'Drain pan, 2 in deep' },
    ],
    fittings: [
      createFitting('transition', {
        widthIn: 24,
        heightIn: 12,
        outWidthIn: 12,
        outHeightIn: 12,
        lengthIn: 18,
        tag: 'T1',
      }),
      createFitting('rectangularElbow', { widthIn: 24, heightIn: 12, qty: 2, tag: 'E1' }),
      createFitting('offset', {
        widthIn: 24,
        heightIn: 12,
        lengthIn: 30,
        offsetIn: 8,
        offsetDirection: 'left',
        tag: 'O1',
      }),
      createFitting('roundElbow', { widthIn: 8, qty: 4, tag: 'E2' }),
    ],
    material: materialVocabulary.entries.galvanized,
    deliveryMethod: 'deliver',
  },
};

export const sampleWorkOrder: SampleForm<WorkOrderData> = {
  type: 'workOrder',
  project: 'school',
  daysAgo: 1,
  hour: 15,
  data: {
    jobDesc: 'Replace the gym exhaust fan motor and belts',
    items: [
      { desc: 'Motor, 1.5 hp, 208 V', qty: 1, unit: units.each, rate: 486 },
      { desc: 'Belt, A42', qty: 2, unit: units.each, rate: 18.5 },
      { desc: 'Pleated filter, 20×25×2', qty: 6, unit: units.each, rate: 12.75 },
    ],
    labour: [
      { desc: 'Journeyperson', hours: 3.5, rate: 118 },
      { desc: 'Apprentice', hours: 2, rate: 72 },
    ],
    discount: 50,
    po: '88412',
    terms: termsVocabulary.entries.net30,
  },
  signerNames: ['Priya Raman'],
  isSent: true,
};
