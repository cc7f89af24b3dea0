import { msg } from '@lingui/core/macro';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import {
  Cells,
  DateField,
  NumberField,
  TextField,
  TitledGroup,
  Txt,
  useEditorScope,
  useFieldValue,
} from '../../../../components';
import { limits } from '../../../../domain/limits';
import { formatCalendarDate, formatFact } from '../../../../domain/locale';
import { useLocale } from '../../../../hooks';
import { getEffectiveDueDate } from '../domain/paymentTerms';
import type { WorkOrderKind } from '../domain/WorkOrderData';
import { formatDeposit } from '../domain/workOrderFacts';
import { useWorkOrderValue } from '../hooks/useWorkOrderValue';

function TicketFields(): ReactElement {
  const { t } = useLocale();
  return (
    <TitledGroup title={t(msg`Extra work`)}>
      <TextField name="data.directedBy" label={t(msg`Directed by`)} autoCapitalize="words" />
      <TextField
        name="data.changeReference"
        label={t(msg`Change reference`)}
        hint={t(msg`The contractor’s number for this change.`)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Cells>
        <DateField
          name="data.workedFrom"
          label={t(msg`First day worked`)}
          clearLabel={t(msg`Clear first day worked`)}
          className="grow basis-52"
        />
        <DateField
          name="data.workedTo"
          label={t(msg`Last day worked`)}
          clearLabel={t(msg`Clear last day worked`)}
          className="grow basis-52"
        />
      </Cells>
    </TitledGroup>
  );
}

function QuoteFields(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { currency } = useEditorScope();
  const deposit = useWorkOrderValue(({ data }) => formatDeposit(data, currency, locale));
  return (
    <TitledGroup title={t(msg`Quote conditions`)}>
      <DateField
        name="data.validUntil"
        label={t(msg`Valid until`)}
        clearLabel={t(msg`Clear valid until`)}
      />
      <Cells>
        <NumberField
          name="data.depositPct"
          kind="percent"
          label={t(msg`Deposit %`)}
          className="grow basis-24"
        />
        <NumberField
          name="data.depositAmount"
          kind="amount"
          currency={currency}
          label={t(msg`Deposit amount`)}
          className="grow basis-36"
        />
      </Cells>
      {deposit !== '' && (
        <Txt variant="small" tone="muted">
          {formatFact({ label: t(msg`Deposit requested`), value: deposit }, locale)}
        </Txt>
      )}
      <TextField name="data.exclusions" label={t(msg`Exclusions`)} multiline />
      <TextField name="data.quoteNotes" label={t(msg`Quote notes`)} multiline />
    </TitledGroup>
  );
}

function InvoiceFields(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const impliedDueDate = useWorkOrderValue(({ data, date }) =>
    data.dueDate ? undefined : getEffectiveDueDate(data, date),
  );
  return (
    <TitledGroup title={t(msg`Payment`)}>
      <DateField
        name="data.dueDate"
        label={t(msg`Due date`)}
        clearLabel={t(msg`Clear due date`)}
        hint={
          impliedDueDate &&
          t(
            msg`With none chosen, it is overdue after ${{ date: formatCalendarDate(impliedDueDate, locale) }}.`,
          )
        }
      />
      <TextField
        name="data.paymentInstructions"
        label={t(msg`How to pay`)}
        multiline
        limit={limits.cellCharacters}
      />
    </TitledGroup>
  );
}

const fieldsByKind: Partial<Record<WorkOrderKind, ComponentType>> = {
  ticket: TicketFields,
  quote: QuoteFields,
  invoice: InvoiceFields,
};

/** The fields that only one kind of document has, if the form is one of `kinds`. */
export function KindFields({ kinds }: { kinds: WorkOrderKind[] }): ReactNode {
  const kind: WorkOrderKind = useFieldValue('data.kind');
  const Fields = fieldsByKind[kind];
  return kinds.includes(kind) && Fields && <Fields />;
}
