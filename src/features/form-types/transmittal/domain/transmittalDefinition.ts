import type { FormDefinition } from '../../../../domain/FormDefinition';
import type { PdfBlock } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/numbers';
import { isBlankRow, joinParts } from '../../../../domain/services/text';
import {
  deliveryMethodLabels,
  purposeLabels,
  transmittalSchema,
  type TransmittalData,
  type TransmittalItem,
} from './TransmittalData';

function listPurposes({ purposes }: TransmittalData): { label: string; ticked: boolean }[] {
  return Object.entries(purposeLabels).map(([key, label]) => ({
    label,
    ticked: purposes.includes(key),
  }));
}

function formatDocumentNumber({ docNo, revision }: TransmittalItem): string {
  return docNo.trim() && revision.trim() ? `${docNo} (revision ${revision})` : docNo;
}

function buildBlocks(data: TransmittalData): PdfBlock[] {
  return [
    { kind: 'checklist', title: 'Purpose', items: listPurposes(data) },
    {
      kind: 'table',
      title: 'Items',
      columns: [
        { heading: 'Description', weight: 52 },
        { heading: 'Document no.', weight: 24 },
        { heading: 'Revision', weight: 12, optional: true },
        { heading: 'Copies', weight: 12, align: 'right' },
      ],
      rows: data.items
        .filter(item => !isBlankRow(item))
        .map(item => [item.desc, item.docNo, item.revision, formatNumericInput(item.copies)]),
    },
    { kind: 'text', title: 'Sent via', text: deliveryMethodLabels[data.via] },
    { kind: 'text', title: 'Remarks', text: data.remarks },
  ];
}

export const transmittalDefinition: FormDefinition<TransmittalData> = {
  type: 'transmittal',
  name: 'Transmittal',
  purpose: 'A record of documents handed over',
  defaultPrefix: 'TR-',
  schema: transmittalSchema,
  signedBy: { role: 'receivedBy', roleName: 'Received by', signer: 'to', optional: true },

  blank: () => ({ items: [], purposes: [], via: 'email', remarks: '' }),
  needsSignature: () => false,
  listTitle: ({ items }) =>
    items.map(item => item.desc.trim() || item.docNo.trim()).find(Boolean) ?? '',
  keyDetails: data => [
    { label: 'Document numbers', value: joinParts(data.items.map(formatDocumentNumber), ', ') },
    {
      label: 'Purpose',
      value: joinParts(
        listPurposes(data).map(({ label, ticked }) => ticked && label),
        ', ',
      ),
    },
  ],
  blocks: buildBlocks,
  duplicate: data => data,
};
