import { msg } from '@lingui/core/macro';
import type { FieldForm, PrintedDetails } from '../entities/FieldForm';
import type { FormDefinition, PrintContext } from '../FormDefinition';
import { formatCalendarDate, type Locale } from '../locale';
import type { OpenedForm } from '../OpenedForm';
import type { Fact } from '../PdfBlock';
import { createTextResolver } from './builtInText';
import { revisedNumber } from './numbering';
import { getPrintedDetails } from './printedDetails';

/** What a form says of itself, on the PDF, in the e-mail and on the signature pad alike. */
export interface FormHeading extends PrintedDetails {
  /** The locale that its text is in. */
  locale: Locale;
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
  /** What signing means, if the form says. */
  statement?: string;
}

/** "Work Order WO-0001", or "RFI-0001" where the number already starts with the name. */
export const formatReference = ({ name, number }: FormHeading): string =>
  number.toLowerCase().startsWith(name.toLowerCase()) ? number : `${name} ${number}`;

export const getKindName = (
  definition: FormDefinition,
  kind: string | undefined,
  { t }: Locale,
): string => t(definition.kinds?.names[kind ?? ''] ?? definition.name);

export const getDocumentName = (
  form: FieldForm,
  definition: FormDefinition,
  locale: Locale,
): string => getKindName(definition, definition.kinds?.getKind(form.data), locale);

export const getPrintContext = (opened: OpenedForm, locale: Locale): PrintContext => ({
  locale,
  resolveText: createTextResolver(opened.definition, locale.language, opened.form.signedWording),
  currency: getPrintedDetails(opened).letterhead.currency,
  date: opened.form.date,
});

/** The form as the signature pad and Read show it. */
export function getSignerView(opened: OpenedForm): OpenedForm {
  const { form, definition } = opened;
  return { ...opened, form: { ...form, data: definition.getSignerData?.(form.data) ?? form.data } };
}

export function buildHeading(opened: OpenedForm, locale: Locale): FormHeading {
  const { t } = locale;
  const { form, definition } = opened;
  const context = getPrintContext(opened, locale);
  const number = revisedNumber(form);
  return {
    ...getPrintedDetails(opened),
    locale,
    name: getDocumentName(form, definition, locale),
    number: form.voidedOn ? t(msg`${number} VOID`) : number,
    date: formatCalendarDate(form.date, locale),
    from: form.from,
    notices: [
      form.voidedOn
        ? t(
            msg`VOID. This form was cancelled on ${{ date: formatCalendarDate(form.voidedOn, locale) }}.`,
          )
        : '',
      definition.getNotice?.(form.data, context) ?? '',
    ].filter(notice => notice.trim()),
    keyDetails: definition.keyDetails(form.data, context).filter(({ value }) => value.trim()),
    statement: definition.getSignatureStatement?.(form.data, context),
  };
}
