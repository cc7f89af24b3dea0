import { msg } from '@lingui/core/macro';
import { getNumericValue, type NumericInput } from '../../../domain/entities/NumericInput';
import { DomainError } from '../../../domain/errors';
import { limits } from '../../../domain/limits';
import { formatPercentage, sourceLocale, type Locale, type Message } from '../../../domain/locale';
import { joinParts } from '../../../domain/services/text';
import { listTaxRates, type WorkOrderForm } from '../../form-types/domain';

interface SharedSetting {
  label: Message;
  /** Equal settings give equal text. `undefined` if the setting has no effect on `form`. */
  formatValue(form: WorkOrderForm, locale: Locale): string | undefined;
}

const formatRate = (input: NumericInput, locale: Locale): string =>
  formatPercentage(getNumericValue(input) ?? 0, locale);

function formatTaxes({ data }: WorkOrderForm, locale: Locale): string {
  const taxes = listTaxRates(data)
    .filter(({ pct }) => getNumericValue(pct))
    .map(({ name, pct, onLabour }) => {
      const taxName = name || locale.t(msg`Tax`);
      const rate = formatRate(pct, locale);
      return onLabour ? `${taxName} (${rate})` : locale.t(msg`${taxName} (${rate}, not on labour)`);
    });
  return taxes.join(' + ') || locale.t(msg`No tax`);
}

const sharedSettings: SharedSetting[] = [
  { label: msg`Currency`, formatValue: ({ currency }) => currency ?? '' },
  { label: msg`Taxes`, formatValue: formatTaxes },
  {
    label: msg`Item markup`,
    formatValue: ({ data }, locale) =>
      data.items.length > 0 ? formatRate(data.itemMarkupPct, locale) : undefined,
  },
  {
    label: msg`Labour markup`,
    formatValue: ({ data }, locale) =>
      data.labour.length > 0 ? formatRate(data.labourMarkupPct, locale) : undefined,
  },
];

/** One line for each setting in which two of `sources` differ. */
const describeDifferences = (sources: WorkOrderForm[], locale: Locale): string =>
  joinParts(
    sharedSettings.map(({ label, formatValue }) => {
      const [first, ...others] = sources.flatMap(form => {
        const value = formatValue(form, locale);
        return value === undefined ? [] : [{ number: form.number, value }];
      });
      const other = others.find(({ value }) => value !== first?.value);
      return (
        first &&
        other &&
        locale.t(
          msg`${{ setting: locale.t(label) }}: ${{ firstValue: first.value }} on ${{ firstNumber: first.number }}, but ${{ otherValue: other.value }} on ${{ otherNumber: other.number }}.`,
        )
      );
    }),
    '\n',
  );

/** Throws a DomainError that says why one invoice cannot bill `sources`. */
export function assertBillable(sources: WorkOrderForm[]): void {
  const unbillable = sources.find(({ data, voidedOn }) => data.kind === 'invoice' || voidedOn);
  if (unbillable) {
    throw new DomainError(msg`${{ number: unbillable.number }} is void or is already an invoice.`);
  }
  if (new Set(sources.map(({ projectId }) => projectId)).size > 1) {
    throw new DomainError(msg`An invoice can bill the forms of one project only.`);
  }
  const hasTooManyRows = (['items', 'labour', 'credits'] as const).some(
    listName =>
      sources.reduce((rowCount, { data }) => rowCount + data[listName].length, 0) > limits.rows,
  );
  if (hasTooManyRows || sources.length > limits.attachments) {
    throw new DomainError(
      msg`An invoice can bill up to ${{ maxFormCount: limits.attachments }} forms, with up to ${{ maxRowCount: limits.rows }} rows in each list. Choose fewer forms.`,
    );
  }
  if (describeDifferences(sources, sourceLocale)) {
    throw new DomainError(
      locale =>
        msg`Forms on one invoice need the same currency, taxes and markup. ${{ differences: describeDifferences(sources, locale) }}`,
    );
  }
}
