import { msg } from '@lingui/core/macro';
import { formatCompanyTaxes, type Company } from '../../../domain/entities/Company';
import { isBuiltInText } from '../../../domain/entities/FormText';
import type { JobProject } from '../../../domain/entities/JobProject';
import type { FormCatalog } from '../../../domain/FormCatalog';
import { languageNames, type Language, type Locale, type Message } from '../../../domain/locale';
import type { FieldConflict } from '../../../domain/merge/FieldConflict';
import { indexItems } from '../../../domain/merge/RecordTree';
import { companyLayout, projectLayout } from '../../../domain/merge/settingsTrees';
import { createTextResolver } from '../../../domain/services/builtInText';
import { formatNumericInput } from '../../../domain/services/formatNumericInput';
import { findContacts } from '../../../domain/services/recipients';
import { joinParts } from '../../../domain/services/text';
import { listSettingsConflicts } from './mergeSettings';

interface TextContext {
  locale: Locale;
  catalog: FormCatalog;
}

export const companyRecordId = 'company';

export const getConflictId = (recordId: string, path: string): string => `${recordId}/${path}`;

/** By the name of a field of the company, of a project or of one of their list items. */
export const fieldLabels: Record<string, Message> = {
  name: msg`Name`,
  addressLines: msg`Address`,
  phone: msg`Phone`,
  email: msg`E-mail`,
  footer: msg`Footer`,
  logo: msg`Logo`,
  currency: msg`Currency symbol`,
  licence: msg`Licence`,
  taxId: msg`Tax ID`,
  taxes: msg`Tax`,
  prefixes: msg`Prefix`,
  paper: msg`Paper size`,
  language: msg`PDF language`,
  officeEmail: msg`Office copy`,
  pricesNeedSignature: msg`Signature required`,
  itemMarkupPct: msg`Item markup %`,
  labourMarkupPct: msg`Labour markup %`,
  defaultTerms: msg`Terms`,
  quoteNotes: msg`Quote notes`,
  paymentInstructions: msg`Payment instructions`,
  hasOwnSeries: msg`Separate number series`,
  checklists: msg`Checklist`,
  jobNumber: msg`Job number`,
  siteAddress: msg`Site address`,
  clientCompany: msg`Client`,
  billingAddress: msg`Billing address`,
  po: msg`PO number`,
  role: msg`Role`,
  standingRecipients: msg`Recipients`,
};

/** The app maintains these, so it settles a conflict in one without asking. */
const isAppState = (path: string): boolean => /^(lastRecipients|crew)(\/|$)/.test(path);

/** Each segment of `path` is a field, a form type, or the id of a named list item. */
function formatLabel(
  recordName: string,
  record: object,
  path: string,
  { locale, catalog }: TextContext,
): string {
  const segments = path.split('/');
  const items = indexItems((record as Record<string, unknown>)[segments[0] ?? '']);
  const names = segments.map(segment => {
    const label = fieldLabels[segment] ?? catalog.all.find(({ type }) => type === segment)?.name;
    return label ? locale.t(label) : (items?.get(segment) as { name?: string } | undefined)?.name;
  });
  return joinParts([recordName, ...names]);
}

function formatValue(path: string, value: unknown, context: TextContext): string {
  const { locale, catalog } = context;
  if (path === 'language') {
    return languageNames[value as Language];
  }
  if (Array.isArray(value)) {
    return joinParts(
      value.map(item => formatValue(path, item, context)),
      ', ',
    );
  }
  if (isBuiltInText(value)) {
    const vocabularies = catalog.all.flatMap(definition => definition.vocabularies ?? []);
    return createTextResolver({ vocabularies }, locale.language)(value);
  }
  if (typeof value === 'boolean') {
    return locale.t(value ? msg`Yes` : msg`No`);
  }
  return typeof value === 'number' ? formatNumericInput(value, locale) : String(value);
}

export function listCompanyConflicts(
  local: Company,
  incoming: Company,
  context: TextContext,
): FieldConflict[] {
  const { t } = context.locale;
  const formatPart = (company: Company, path: string, value: unknown): string => {
    const textsByPath: Record<string, string> = {
      taxes: joinParts([
        formatCompanyTaxes(company, context.locale),
        company.secondTax?.taxId,
        !company.taxOnLabour && t(msg`Not on labour`),
      ]),
      logo: t(company === local ? msg`The current logo` : msg`Another logo`),
      paper: t(company.paper === 'a4' ? msg`A4` : msg`US Letter`),
    };
    return textsByPath[path] ?? formatValue(path, value, context);
  };
  return listSettingsConflicts(local, incoming, companyLayout).map(({ path, values }) => ({
    id: getConflictId(companyRecordId, path),
    label: formatLabel(t(msg`Company`), local, path, context),
    localText: formatPart(local, path, values[0]),
    incomingText: formatPart(incoming, path, values[1]),
  }));
}

export function listProjectConflicts(
  local: JobProject,
  incoming: JobProject,
  context: TextContext,
): FieldConflict[] {
  const formatPart = (project: JobProject, path: string, value: unknown): string =>
    formatValue(
      path,
      path.startsWith('standingRecipients/')
        ? findContacts(project, value as string[]).map(({ name }) => name)
        : value,
      context,
    );
  return listSettingsConflicts(local, incoming, projectLayout)
    .filter(({ path }) => !isAppState(path))
    .map(({ path, values }) => ({
      id: getConflictId(local.id, path),
      label: formatLabel(local.name, local, path, context),
      localText: formatPart(local, path, values[0]),
      incomingText: formatPart(incoming, path, values[1]),
    }));
}
