import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  DateField,
  RowLead,
  RowList,
  TextField,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../../components';
import { formatCalendarDate } from '../../../../domain/locale';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import type { CorrectiveAction } from '../domain/IncidentData';

function ActionFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <RowLead button={removeButton}>
        <TextField name={`${name}.action`} label={title} placeholder={t(msg`What will be done`)} />
      </RowLead>
      <TextField
        name={`${name}.owner`}
        label={t(msg({ message: 'Owner', context: 'of an action' }))}
        spoken={t(msg`Action ${rowNumber} owner`)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        name={`${name}.dueOn`}
        label={t(msg`Complete by`)}
        spoken={t(msg`Action ${rowNumber} complete by`)}
        clearLabel={t(msg`Clear the date of action ${rowNumber}`)}
      />
    </>
  );
}

const actionRowKind: RowKind<CorrectiveAction> = {
  messages: {
    addLabel: msg`Add action`,
    getTitle: rowNumber => msg`Action ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove action ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove action ${rowNumber}?`,
  },
  cells: ['action', 'owner'],
  Fields: ActionFields,
  blank: () => ({ action: '', owner: '', dueOn: null }),
  summary: ({ action, owner, dueOn }, { locale }) =>
    joinParts([action, owner, dueOn && formatCalendarDate(dueOn, locale)]),
};

export function CorrectiveActionList(): ReactElement {
  const { t } = useLocale();
  return (
    <RowList title={t(msg`Corrective actions`)} list={useRowList('data.actions', actionRowKind)} />
  );
}
