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
  getPartTitle,
  listPartDetails,
  listSections,
} from '../../../domain/services/signedSections';
import {
  crewRulesOf,
  formatSigningProgress,
  getPartProgress,
  listSlotStates,
} from '../../../domain/services/signing';
import { joinParts } from '../../../domain/services/text';
import { buildAttachmentBlock } from '../../attachments/domain';
import { buildPhotoBlock } from '../../photos/domain';
import type { BlockOf } from './LayoutContext';

const buildMainBlocks = (opened: OpenedForm, { notices, locale }: FormHeading): PdfBlock[] => [
  ...notices.map(text => ({ kind: 'notice', text }) as const),
  ...opened.definition.blocks(opened.form.data, getPrintContext(opened, locale)),
  buildAttachmentBlock(locale.t(msg`Attached files`), opened.form.attachments, locale),
  buildPhotoBlock(opened.form.photos, locale),
];

/** All that stands between the project block and the signatures, on the PDF and for a signer. */
export const buildContentBlocks = (opened: OpenedForm, heading: FormHeading): PdfBlock[] => [
  ...buildMainBlocks(opened, heading),
  { kind: 'text', title: '', text: heading.statement ?? '' },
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

export function buildSignatureBlock(
  opened: OpenedForm,
  locale: Locale,
  sectionId?: string,
): BlockOf<'signatures'> {
  const { form, definition } = opened;
  const { t } = locale;
  const partTitle = getPartTitle(opened, sectionId);
  const unsignedBox = definition.getUnsignedBox?.(form.data, opened.company);
  const boxes = listSlotStates(form, definition, sectionId)
    .filter(({ slot, signature }) => signature || !(slot.optional || unsignedBox === 'omitted'))
    .map(({ slot, signature }) => ({
      role: t(slot.roleName),
      name: signature?.signerName ?? slot.name ?? '',
      detail: slot.detail ?? '',
      isEmpty: unsignedBox === 'empty',
      signed: signature ? describeSignature(signature, locale) : null,
    }));
  const title = joinParts([
    partTitle && t(partTitle),
    t(crewRulesOf(definition)?.title ?? msg`Signature`),
    formatSigningProgress(getPartProgress(form, definition, sectionId), locale),
  ]);
  const keyDetails = listPartDetails(opened, sectionId, getPrintContext(opened, locale));
  return { kind: 'signatures', title, keyDetails, boxes };
}

/** The main part, then each section, each directly above its own signatures. */
export const buildFormBlocks = (opened: OpenedForm, heading: FormHeading): PdfBlock[] => [
  ...buildMainBlocks(opened, heading),
  { ...buildSignatureBlock(opened, heading.locale), statement: heading.statement },
  ...listSections(opened.form.data, opened.definition).flatMap(section => [
    ...section.buildBlocks(getPrintContext(opened, heading.locale)),
    buildSignatureBlock(opened, heading.locale, section.id),
  ]),
];
