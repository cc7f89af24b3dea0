import { msg } from '@lingui/core/macro';
import type { FormDefinition, PrintContext } from '../../../../domain/FormDefinition';
import { formatCalendarDate, type Locale } from '../../../../domain/locale';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { isBlankRow, joinParts } from '../../../../domain/services/text';
import { attachmentRules } from './attachmentRules';
import {
  deliveryMethodLabels,
  purposeLabels,
  transmittalSchema,
  type TransmittalData,
  type TransmittalItem,
} from './TransmittalData';

function listPurposes(
  { purposes }: TransmittalData,
  { t }: Locale,
): { label: string; ticked: boolean }[] {
  return Object.entries(purposeLabels).map(([key, label]) => ({
    label: t(label),
    ticked: purposes.includes(key),
  }));
}

function formatDocumentNumber({ docNo, revision }: TransmittalItem, { t }: Locale): string {
  return docNo.trim() && revision.trim() ? t(msg`${docNo} (revision ${revision})`) : docNo;
}

const getReturnFact = ({ returnBy }: TransmittalData, locale: Locale): Fact => ({
  label: locale.t(msg`Return by`),
  value: returnBy ? formatCalendarDate(returnBy, locale) : '',
});

function buildBlocks(data: TransmittalData, { locale }: PrintContext): PdfBlock[] {
  const { t } = locale;
  return [
    { kind: 'checklist', title: t(msg`Purpose`), items: listPurposes(data, locale) },
    { kind: 'facts', facts: [getReturnFact(data, locale)] },
    {
      kind: 'table',
      title: t(msg`Items`),
      columns: [
        { heading: t(msg`Description`), weight: 52 },
        { heading: t(msg`Document no.`), weight: 24 },
        { heading: t(msg`Revision`), weight: 12, optional: true },
        { heading: t(msg`Copies`), weight: 12, align: 'right' },
      ],
      rows: data.items
        .filter(item => !isBlankRow(item))
        .map(item => [
          item.desc,
          item.docNo,
          item.revision,
          formatNumericInput(item.copies, locale),
        ]),
    },
    { kind: 'text', title: t(msg`Sent via`), text: t(deliveryMethodLabels[data.via]) },
    { kind: 'text', title: t(msg`Remarks`), text: data.remarks },
  ];
}

export const transmittalDefinition: FormDefinition<TransmittalData> = {
  type: 'transmittal',
  name: msg`Transmittal`,
  purpose: msg`A record of documents handed over`,
  standingRecipientsLabel: msg`Use for every Transmittal on this project`,
  defaultPrefix: 'TR-',
  schema: transmittalSchema,
  signedBy: { role: 'receivedBy', roleName: msg`Received by`, signer: 'to', optional: true },

  blank: () => ({ items: [], purposes: [], via: 'email', remarks: '', returnBy: null }),
  needsSignature: () => false,
  listTitle: ({ items }) =>
    items.map(item => item.desc.trim() || item.docNo.trim()).find(Boolean) ?? '',
  keyDetails: (data, { locale }) => [
    {
      label: locale.t(msg`Document numbers`),
      value: joinParts(
        data.items.map(item => formatDocumentNumber(item, locale)),
        ', ',
      ),
    },
    {
      label: locale.t(msg`Purpose`),
      value: joinParts(
        listPurposes(data, locale).map(({ label, ticked }) => ticked && label),
        ', ',
      ),
    },
    getReturnFact(data, locale),
  ],
  blocks: buildBlocks,
  attachmentRules,
  duplicate: data => ({ ...data, returnBy: null }),
};
