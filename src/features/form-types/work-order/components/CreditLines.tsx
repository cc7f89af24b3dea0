import { msg } from '@lingui/core/macro';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  NumberField,
  RowLead,
  RowList,
  TextField,
  useEditorScope,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import type { CreditLine } from '../domain/WorkOrderData';
import { useRowLabel } from '../hooks/useRowLabel';
import { PricingOptionsContext } from './PricingOptions';

/** A credit prints as one of the totals' labels, which stay together on a page. */
const maxDescriptionLength = 200;

function CreditFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  const { currency } = useEditorScope();
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.desc`}
          label={useRowLabel(name, title)}
          spoken={t(msg`Credit ${rowNumber} description`)}
          placeholder={t(msg`Returned damper`)}
          limit={maxDescriptionLength}
        />
      </RowLead>
      <NumberField
        name={`${name}.amount`}
        kind="amount"
        currency={currency}
        label={t(msg`Amount`)}
        spoken={t(msg`Credit ${rowNumber} amount`)}
      />
    </>
  );
}

const creditRows: RowKind<CreditLine> = {
  messages: {
    addLabel: msg`Add credit`,
    getTitle: rowNumber => msg`Credit ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove credit ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove credit ${rowNumber}?`,
  },
  cells: ['desc', 'amount'],
  Fields: CreditFields,
  blank: () => ({ desc: '', amount: null }),
  summary: ({ desc, amount }, { locale, resolveText }) =>
    joinParts([resolveText(desc), formatNumericInput(amount, locale, 'amount')]),
};

export function CreditLines(): ReactNode {
  const { t } = useLocale();
  const list = useRowList('data.credits', creditRows);
  const isOffered = useContext(PricingOptionsContext);
  return (isOffered || list.keys.length > 0) && <RowList title={t(msg`Credits`)} list={list} />;
}
