import type { OpenedForm } from '../../../domain/OpenedForm';
import type { PdfBlock } from '../../../domain/PdfBlock';
import { stampText } from '../../../domain/services/calendar';
import { getPrintContext, type FormHeading } from '../../../domain/services/presentation';
import {
  crewRulesOf,
  formatSigningProgress,
  getSigningProgress,
  slotsOf,
} from '../../../domain/services/signing';
import { joinParts } from '../../../domain/services/text';
import { buildPhotoBlock } from '../../photos/domain';

/** All that stands between the project block and the signatures, on the PDF and for a signer. */
export const buildContentBlocks = (opened: OpenedForm, { notices }: FormHeading): PdfBlock[] => [
  ...notices.map(text => ({ kind: 'notice', text }) as const),
  ...opened.definition.blocks(opened.form.data, getPrintContext(opened)),
  buildPhotoBlock(opened.form.photos),
];

export function buildSignatureBlock({ form, definition }: OpenedForm): PdfBlock {
  const boxes = slotsOf(form, definition)
    .filter(({ slot, signature }) => signature || !slot.optional)
    .map(({ slot, signature }) => ({
      role: slot.roleName,
      name: signature?.signerName ?? slot.name ?? '',
      detail: slot.detail ?? '',
      signed: signature
        ? { imagePath: signature.imageUri, time: stampText(signature.signedAt) }
        : null,
    }));
  const title = joinParts([
    crewRulesOf(definition)?.title ?? 'Signature',
    formatSigningProgress(getSigningProgress(form, definition)),
  ]);
  return { kind: 'signatures', title, boxes };
}
