import { msg } from '@lingui/core/macro';
import type { PrintContext } from '../../../../domain/FormDefinition';
import { formatCalendarDate } from '../../../../domain/locale';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { isBlankRow } from '../../../../domain/services/text';
import { incidentKindNames, incidentLabels, type IncidentData } from './IncidentData';

type TextFieldName = Exclude<keyof typeof incidentLabels, 'kind' | 'occurredOn'>;

export function buildIncidentBlocks(
  data: IncidentData,
  { locale, resolveText }: PrintContext,
): PdfBlock[] {
  const { t } = locale;
  const formatDay = (day: string | null): string => (day ? formatCalendarDate(day, locale) : '');
  const buildFact = (name: TextFieldName): Fact => ({
    label: t(incidentLabels[name]),
    value: resolveText(data[name]),
  });
  const buildText = (name: TextFieldName): PdfBlock => ({
    kind: 'text',
    title: t(incidentLabels[name]),
    text: resolveText(data[name]),
  });
  return [
    {
      kind: 'facts',
      facts: [
        { label: t(incidentLabels.kind), value: data.kind ? t(incidentKindNames[data.kind]) : '' },
        { label: t(incidentLabels.occurredOn), value: formatDay(data.occurredOn) },
        { label: t(msg`Time`), value: data.time },
        buildFact('location'),
      ],
    },
    buildText('people'),
    buildText('activity'),
    buildText('description'),
    buildText('injury'),
    {
      kind: 'facts',
      facts: [buildFact('injurySource'), buildFact('treatment'), buildFact('treatmentLocation')],
    },
    buildText('damage'),
    buildText('witnesses'),
    buildText('cause'),
    {
      kind: 'table',
      title: t(msg`Corrective actions`),
      columns: [
        { heading: t(msg`Action`), weight: 58 },
        { heading: t(msg({ message: 'Owner', context: 'of an action' })), weight: 24 },
        { heading: t(msg`Complete by`), weight: 18 },
      ],
      rows: data.actions
        .filter(row => !isBlankRow(row))
        .map(({ action, owner, dueOn }) => [action, owner, formatDay(dueOn)]),
    },
  ];
}
