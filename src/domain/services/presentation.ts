import type { FieldForm, PrintedDetails } from '../entities/FieldForm';
import type { FormDefinition, PrintContext } from '../FormDefinition';
import type { OpenedForm } from '../OpenedForm';
import type { Fact } from '../PdfBlock';
import { dayText } from './calendar';
import { revisedNumber } from './numbering';
import { getPrintedDetails } from './printedDetails';

/** What a form says of itself, on the PDF, in the e-mail and on the signature pad alike. */
export interface FormHeading extends PrintedDetails {
  name: string;
  /** With its revision, and marked if the form is void. */
  number: string;
  date: string;
  /** Dates a copy whose tracking differs from an earlier copy of the same revision. */
  asOf?: string;
  from: string;
  /** Statements that lead the PDF and the e-mail. */
  notices: string[];
  keyDetails: Fact[];
}

/** "Work Order WO-0001", or "RFI-0001" where the number already starts with the name. */
export const formatReference = ({ name, number }: FormHeading): string =>
  number.toLowerCase().startsWith(name.toLowerCase()) ? number : `${name} ${number}`;

export const getKindName = (definition: FormDefinition, kind: string | undefined): string =>
  definition.kinds?.names[kind ?? ''] ?? definition.name;

export const getDocumentName = (form: FieldForm, definition: FormDefinition): string =>
  getKindName(definition, definition.kinds?.getKind(form.data));

export const getPrintContext = (opened: OpenedForm): PrintContext => ({
  currency: getPrintedDetails(opened).letterhead.currency,
  date: opened.form.date,
});

export function buildHeading(opened: OpenedForm): FormHeading {
  const { form, definition } = opened;
  const context = getPrintContext(opened);
  return {
    ...getPrintedDetails(opened),
    name: getDocumentName(form, definition),
    number: form.voidedOn ? `${revisedNumber(form)} VOID` : revisedNumber(form),
    date: dayText(form.date),
    from: form.from,
    notices: [
      form.voidedOn ? `VOID. This form was cancelled on ${dayText(form.voidedOn)}.` : '',
      definition.getNotice?.(form.data, context) ?? '',
    ].filter(notice => notice.trim()),
    keyDetails: definition.keyDetails(form.data, context).filter(({ value }) => value.trim()),
  };
}
