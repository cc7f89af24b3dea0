import { msg } from '@lingui/core/macro';
import type { PrintContext } from '../../../../domain/FormDefinition';
import type { Locale } from '../../../../domain/locale';
import type { Fact, PdfBlock, TableCell } from '../../../../domain/PdfBlock';
import { isBlankRow } from '../../../../domain/services/text';
import { riskNames, unratedRiskName, type HazardData, type HazardRow } from './HazardData';
import { ppeVocabulary } from './ppeVocabulary';

function buildRiskCell(risk: HazardRow['risk'], { t }: Locale): TableCell {
  const text = t(risk === null ? unratedRiskName : riskNames[risk]);
  return risk === 'high' ? { text, bold: true } : text;
}

/** Lists every standard item, selected or not, followed by any other selected equipment. */
function buildPpeChecklist(
  { ppe, otherPpe }: HazardData,
  { locale, resolveText }: PrintContext,
): PdfBlock {
  const standardItems = ppeVocabulary.options.map(resolveText);
  const selectedItems = [...ppe.map(resolveText), otherPpe.trim()].filter(Boolean);
  return {
    kind: 'checklist',
    title: locale.t(msg`Personal protective equipment`),
    items: [...new Set([...standardItems, ...selectedItems])].map(label => ({
      label,
      ticked: selectedItems.includes(label),
    })),
  };
}

export function buildHazardTable(
  title: string,
  hazards: HazardRow[],
  { locale, resolveText }: PrintContext,
): PdfBlock {
  const { t } = locale;
  return {
    kind: 'table',
    title,
    columns: [
      { heading: t(msg`Hazard`), weight: 32 },
      { heading: t(msg`Risk`), weight: 13 },
      { heading: t(msg`Control`), weight: 55 },
    ],
    rows: hazards
      .filter(row => !isBlankRow(row))
      .map(({ hazard, risk, control }) => [
        resolveText(hazard),
        buildRiskCell(risk, locale),
        resolveText(control),
      ]),
  };
}

export const listSiteFacts = (data: HazardData, { t }: Locale): Fact[] => [
  { label: t(msg`Location`), value: data.location },
  { label: t(msg`Time`), value: data.time },
  { label: t(msg`Permits`), value: data.permits },
  { label: t(msg`Muster point`), value: data.musterPoint },
  { label: t(msg`Emergency contact`), value: data.emergencyContact },
  { label: t(msg`Nearest hospital`), value: data.nearestHospital },
];

export function buildHazardBlocks(data: HazardData, context: PrintContext): PdfBlock[] {
  const { t } = context.locale;
  return [
    { kind: 'text', title: t(msg`Task`), text: data.task },
    { kind: 'facts', facts: listSiteFacts(data, context.locale) },
    buildHazardTable(t(msg`Hazards and controls`), data.hazards, context),
    buildPpeChecklist(data, context),
  ];
}
