import { findSignerRow } from '../../../domain/commands/addSignatures';
import type { Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import type { Fact } from '../../../domain/PdfBlock';
import {
  buildHeading,
  getPrintContext,
  getSignerView,
  type FormHeading,
} from '../../../domain/services/presentation';
import {
  findSection,
  getPartTitle,
  listPartDetails,
  listPartIds,
  omitSections,
} from '../../../domain/services/signedSections';
import {
  findMemberSignature,
  formatSigningProgress,
  getPartProgress,
} from '../../../domain/services/signing';
import type { SignedSection } from '../../../domain/SignedSection';
import { hasRow, listPeople, type Signer } from './signers';

/** The main part of a form, or one of its sections, in relation to one signer. */
export interface SignerPart {
  formId: string;
  sectionId: string | undefined;
  /** The selected person's row on this form. */
  signatureId: string | undefined;
  isSigned: boolean;
}

/** The parts that `signer` has yet to sign. If there is none, all of them, for signing again. */
export function listOfferedParts(forms: OpenedForm[], signer: Signer): SignerPart[] {
  const person = listPeople(forms).find(each => hasRow(each, signer.signatureId));
  const parts = forms.flatMap(opened => {
    const { form, definition } = opened;
    const signatureId = person?.rowIds[form.id];
    const row = findSignerRow(opened, signer.name, signatureId);
    return listPartIds(form.data, definition).map(sectionId => ({
      formId: form.id,
      sectionId,
      signatureId,
      isSigned: row !== undefined && findMemberSignature(form, row, sectionId) !== undefined,
    }));
  });
  const unsignedParts = parts.filter(({ isSigned }) => !isSigned);
  return unsignedParts.length > 0 ? unsignedParts : parts;
}

/** What the pad and Read show of one part, in the signer's language. */
export interface PartView {
  /** The form without its sections, which `heading` describes. */
  mainPart: OpenedForm;
  heading: FormHeading;
  section: SignedSection | undefined;
  /** `undefined` if the form has one part. */
  partTitle: string | undefined;
  keyDetails: Fact[];
  /** "2 of 4 signed". */
  progress: string | undefined;
}

export function buildPartView(
  opened: OpenedForm,
  sectionId: string | undefined,
  locale: Locale,
): PartView {
  const { form, definition } = opened;
  const mainPart = getSignerView(omitSections(opened));
  const partTitle = getPartTitle(opened, sectionId);
  return {
    mainPart,
    heading: buildHeading(mainPart, locale),
    section: findSection(form.data, definition, sectionId),
    partTitle: partTitle && locale.t(partTitle),
    keyDetails: listPartDetails(opened, sectionId, getPrintContext(opened, locale)),
    progress: formatSigningProgress(getPartProgress(form, definition, sectionId), locale),
  };
}
