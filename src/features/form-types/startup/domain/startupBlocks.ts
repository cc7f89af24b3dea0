import { msg } from '@lingui/core/macro';
import type { PrintContext } from '../../../../domain/FormDefinition';
import type { PdfBlock } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { isBlankRow } from '../../../../domain/services/text';
import { buildCheckRow } from '../../checks/domain/checkResults';
import { computeReadings, formatComputedReadings } from './computedReadings';
import type { StartupData } from './StartupData';

export function buildStartupBlocks(data: StartupData, context: PrintContext): PdfBlock[] {
  const { locale, resolveText } = context;
  const { t } = locale;
  return [
    {
      kind: 'facts',
      facts: [
        { label: t(msg`Equipment`), value: resolveText(data.equipment) },
        { label: t(msg`Unit tag`), value: data.unitTag },
        { label: t(msg`Location`), value: data.location },
        { label: t(msg`Make`), value: data.make },
        { label: t(msg`Model`), value: data.model },
        { label: t(msg`Serial`), value: data.serial },
        { label: t(msg`Refrigerant`), value: data.refrigerant },
      ],
    },
    {
      kind: 'table',
      title: t(msg`Readings`),
      isShortList: true,
      columns: [
        { heading: t(msg`Parameter`), weight: 50 },
        { heading: t(msg`Rated`), weight: 16, align: 'right', optional: true },
        { heading: t(msg`Measured`), weight: 16, align: 'right' },
        { heading: t(msg`Unit`), weight: 18 },
      ],
      rows: data.readings
        .filter(reading => !isBlankRow(reading))
        .map(({ param, rated, value, unit }) => [
          resolveText(param),
          formatNumericInput(rated, locale),
          formatNumericInput(value, locale),
          resolveText(unit),
        ]),
    },
    {
      kind: 'facts',
      facts: data.printsComputedReadings
        ? formatComputedReadings(computeReadings(data.readings), context)
        : [],
    },
    {
      kind: 'table',
      title: t(msg`Checks`),
      isShortList: true,
      columns: [
        { heading: t(msg`Check`), weight: 82 },
        { heading: t(msg`Result`), weight: 18 },
      ],
      rows: data.checks
        .filter(check => !isBlankRow(check))
        .map(check => buildCheckRow(check, context)),
    },
    { kind: 'text', title: t(msg`Deficiencies`), text: data.deficiencies },
  ];
}
