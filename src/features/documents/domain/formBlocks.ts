import { msg } from '@lingui/core/macro';
import type { Signature } from '../../../domain/entities/Signature';
import {
  formatTimestampWithOffset,
  getBaseLanguage,
  type BaseLanguage,
  type Locale,
  type Message,
} from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import type { PdfBlock, SignatureBox } from '../../../domain/PdfBlock';
import { getPrintContext, type FormHeading } from '../../../domain/services/presentation';
import {
  crewRulesOf,
  formatSigningProgress,
  getSigningProgress,
  slotsOf,
} from '../../../domain/services/signing';
import { joinParts } from '../../../domain/services/text';
import { buildAttachmentBlock } from '../../attachments/domain';
import { buildPhotoBlock } from '../../photos/domain';

/** All that stands between the project block and the signatures, on the PDF and for a signer. */
export const buildContentBlocks = (
  opened: OpenedForm,
  { notices, locale }: FormHeading,
): PdfBlock[] => [
  ...notices.map(text => ({ kind: 'notice', text }) as const),
  ...opened.definition.blocks(opened.form.data, getPrintContext(opened, locale)),
  buildAttachmentBlock(locale.t(msg`Attached files`), opened.form.attachments, locale),
  buildPhotoBlock(opened.form.photos, locale),
];

const signerLanguageNotes: Record<BaseLanguage, Message> = {
  en: msg`Signed in English`,
  es: msg`Signed in Spanish`,
  fr: msg`Signed in French`,
};

function describeSignature(
  { imageUri, signedAt, language }: Signature,
  locale: Locale,
): SignatureBox['signed'] {
  const isDocumentLanguage = language === getBaseLanguage(locale.language);
  return {
    imagePath: imageUri,
    time: formatTimestampWithOffset(signedAt, locale),
    languageNote: isDocumentLanguage ? '' : locale.t(signerLanguageNotes[language]),
  };
}

export function buildSignatureBlock({ form, definition }: OpenedForm, locale: Locale): PdfBlock {
  const { t } = locale;
  const boxes = slotsOf(form, definition)
    .filter(({ slot, signature }) => signature || !slot.optional)
    .map(({ slot, signature }) => ({
      role: t(slot.roleName),
      name: signature?.signerName ?? slot.name ?? '',
      detail: slot.detail ?? '',
      signed: signature ? describeSignature(signature, locale) : null,
    }));
  const title = joinParts([
    t(crewRulesOf(definition)?.title ?? msg`Signature`),
    formatSigningProgress(getSigningProgress(form, definition), locale),
  ]);
  return { kind: 'signatures', title, boxes };
}
