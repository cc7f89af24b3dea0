import type { PdfBlock, TableCell } from '../../../../domain/PdfBlock';
import { isBlankRow } from '../../../../domain/services/text';
import {
  ppeItems,
  riskNames,
  unratedRiskName,
  type HazardData,
  type HazardRow,
} from './HazardData';

function buildRiskCell(risk: HazardRow['risk']): TableCell {
  if (risk === null) {
    return unratedRiskName;
  }
  return risk === 'high' ? { text: riskNames.high, bold: true } : riskNames[risk];
}

/** Lists every standard item, selected or not, followed by any other selected equipment. */
function buildPpeChecklist({ ppe, otherPpe }: HazardData): PdfBlock {
  const selectedItems = [...ppe, otherPpe.trim()].filter(Boolean);
  return {
    kind: 'checklist',
    title: 'Personal protective equipment',
    items: [...new Set([...ppeItems, ...selectedItems])].map(label => ({
      label,
      ticked: selectedItems.includes(label),
    })),
  };
}

export function buildHazardBlocks(data: HazardData): PdfBlock[] {
  return [
    { kind: 'text', title: 'Task', text: data.task },
    {
      kind: 'facts',
      facts: [
        { label: 'Location', value: data.location },
        { label: 'Time', value: data.time },
        { label: 'Muster point', value: data.musterPoint },
        { label: 'Emergency contact', value: data.emergencyContact },
      ],
    },
    {
      kind: 'table',
      title: 'Hazards and controls',
      columns: [
        { heading: 'Hazard', weight: 32 },
        { heading: 'Risk', weight: 13 },
        { heading: 'Control', weight: 55 },
      ],
      rows: data.hazards
        .filter(row => !isBlankRow(row))
        .map(({ hazard, risk, control }) => [hazard, buildRiskCell(risk), control]),
    },
    buildPpeChecklist(data),
  ];
}
