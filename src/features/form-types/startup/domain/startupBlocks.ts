import type { PdfBlock, TableCell } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/numbers';
import { countText, isBlankRow, joinParts, shorten } from '../../../../domain/services/text';
import { checkResultLabels, type EquipmentCheck, type StartupData } from './StartupData';

/** The notice is a summary. The checks table prints every label in full. */
const maxNoticeLength = 300;

/** Returns '' when no check failed. */
export function formatFailureNotice(checks: EquipmentCheck[]): string {
  const failedLabels = checks.filter(check => check.result === 'fail').map(check => check.label);
  if (failedLabels.length === 0) {
    return '';
  }
  const failureCount = countText(failedLabels.length, 'failed check');
  return shorten(joinParts([failureCount, joinParts(failedLabels, ', ')], ': '), maxNoticeLength);
}

function buildCheckRow({ label, result }: EquipmentCheck): TableCell[] {
  if (result === 'fail') {
    return [
      { text: label, bold: true },
      { text: 'FAIL', bold: true },
    ];
  }
  return [label, result ? checkResultLabels[result] : 'Not checked'];
}

export function buildStartupBlocks(data: StartupData): PdfBlock[] {
  return [
    {
      kind: 'facts',
      facts: [
        { label: 'Equipment', value: data.equipment },
        { label: 'Unit tag', value: data.unitTag },
        { label: 'Location', value: data.location },
        { label: 'Make', value: data.make },
        { label: 'Model', value: data.model },
        { label: 'Serial', value: data.serial },
      ],
    },
    {
      kind: 'table',
      title: 'Readings',
      columns: [
        { heading: 'Parameter', weight: 50 },
        { heading: 'Rated', weight: 16, align: 'right', optional: true },
        { heading: 'Measured', weight: 16, align: 'right' },
        { heading: 'Unit', weight: 18 },
      ],
      rows: data.readings
        .filter(reading => !isBlankRow(reading))
        .map(({ param, rated, value, unit }) => [
          param,
          formatNumericInput(rated),
          formatNumericInput(value),
          unit,
        ]),
    },
    {
      kind: 'table',
      title: 'Checks',
      columns: [
        { heading: 'Check', weight: 82 },
        { heading: 'Result', weight: 18 },
      ],
      rows: data.checks.filter(check => !isBlankRow(check)).map(buildCheckRow),
    },
    { kind: 'text', title: 'Deficiencies', text: data.deficiencies },
  ];
}
