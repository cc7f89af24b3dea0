import { clinicProject, sampleCompany } from '../../../../dev/samples/sampleCompany';
import { sampleHazard } from '../../../../dev/samples/siteForms';
import { launchTestApp, renderPdfPages } from '../../../../test/launchTestApp';
import { jpegBytes } from '../../../../test/standIns/scenePainter';
import { blankCompany } from '../../../domain/entities/Company';
import { controlVocabulary, hazardVocabulary } from '../../form-types/commonHazards';
import { applyEquipmentTemplate } from '../../form-types/startup/domain/applyEquipmentTemplate';
import { startupDefinition } from '../../form-types/startup/domain/startupDefinition';

/** A wide logo, every company detail and five lines of terms. */
const fullLetterhead = {
  ...sampleCompany,
  logoUri: 'images/logo.png',
  logoAspect: 4,
  licence: 'LGA0041877',
  secondTax: { name: 'PST', pct: 7, onLabour: false, taxId: 'PST-1234-5678' },
  footer: [
    'Payment is due within 30 days of the invoice date.',
    'Overdue accounts bear interest at 2% a month.',
    'Materials remain our property until they are paid for in full.',
    'Labour is warranted for one year, and parts by their manufacturer.',
    'Claims must be made in writing within ten days.',
  ].join('\n'),
};

export const createItems = count =>
  Array.from({ length: count }, (_, index) => ({
    desc: `Pleated filter, 20×25×2, unit ${index + 1}`,
    qty: 6,
    unit: 'ea',
    rate: 12.75,
  }));

export const createInvoice = itemCount => ({
  type: 'workOrder',
  signerNames: ['Dana Whitfield'],
  data: {
    kind: 'invoice',
    billTo: 'Harbour View Holdings\n400 Lonsdale Avenue\nNorth Vancouver, BC',
    po: '88412',
    terms: 'Net 30',
    jobDesc:
      'Replace the filters and belts of the rooftop units, and test each unit in heating and cooling.',
    items: createItems(itemCount),
    labour: [{ desc: 'Journeyperson', hours: 3.5, rate: 118 }],
    discount: 25,
    paymentInstructions: 'Cheque, or e-transfer to office@northline.example',
  },
});

const rooftopTemplate = applyEquipmentTemplate(startupDefinition.blank(blankCompany), 'rooftop');

export const rooftopStartup = {
  type: 'startup',
  signerNames: ['Sam Okafor'],
  data: {
    ...rooftopTemplate,
    unitTag: 'RTU-4',
    location: 'North roof',
    make: 'Aerotherm',
    model: 'RT-120-G2A',
    serial: '26K04471',
    refrigerant: 'R-454B',
    readings: rooftopTemplate.readings.map((reading, index) => ({
      ...reading,
      rated: 208,
      value: 206 + index,
    })),
    checks: rooftopTemplate.checks.map((check, index) => ({
      ...check,
      result: index === 2 ? 'fail' : 'pass',
    })),
    deficiencies: 'The screen wall is 18 in from the condenser coil. The owner will move it.',
  },
};

export const hazardAssessment = {
  ...sampleHazard,
  data: {
    ...sampleHazard.data,
    time: '7:10',
    permits: 'Hot work 114',
    emergencyContact: 'Site first aid, 604-555-0199',
    nearestHospital: 'Lions Gate, 231 15th Street East',
    hazards: ['lift', 'sharpMetal', 'refrigerant', 'cranePick', 'confinedSpace'].map(name => ({
      hazard: hazardVocabulary.entries[name],
      risk: 'medium',
      control: controlVocabulary.entries[name],
    })),
  },
};

export const createRfi = (
  photoCount,
  { width = 1600, height = 1200, caption = 'Looking east at C4' } = {},
) => ({
  type: 'rfi',
  data: { subject: 'Duct clash', question: 'May the supply main drop below the beam at C4?' },
  photos: Array(photoCount).fill({ width, height, caption }),
});

/** Creates a form under a full letterhead, and returns the app with the form's id and page scenes. */
export async function printForm({ type, data, signerNames = [], photos = [] }, company = {}) {
  const app = launchTestApp();
  const { phone, actions } = app;
  await phone.files.writeBytes(fullLetterhead.logoUri, jpegBytes(1000, 250));
  await actions.saveCompany({ ...fullLetterhead, ...company });
  const project = await actions.addProject(clinicProject);
  const { id: formId } = await actions.start(type, data, project.id);
  await actions.edit(formId, {}, { to: project.contacts[0] });
  for (const { width, height, caption } of photos) {
    await actions.addPhoto(formId, caption, jpegBytes(width, height));
  }
  for (const signerName of signerNames) {
    await actions.sign(formId, signerName);
  }
  return { ...app, formId, pages: await renderPdfPages(phone, formId) };
}

export const listTexts = page => page.labels.map(({ text }) => text);

export const findLabel = (page, text) => page.labels.find(label => label.text === text);
