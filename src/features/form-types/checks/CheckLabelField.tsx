import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowLead, TextField, type RowFieldsProps, type RowMessages } from '../../../components';
import { useLocale } from '../../../hooks';

export const checkRowMessages: RowMessages = {
  addLabel: msg`Add check`,
  getTitle: rowNumber => msg`Check ${rowNumber}`,
  getRemoveLabel: rowNumber => msg`Remove check ${rowNumber}`,
  getRemoveQuestion: rowNumber => msg`Remove check ${rowNumber}?`,
};

export function CheckLabelField({ name, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <RowLead button={removeButton}>
      <TextField
        name={`${name}.label`}
        label={t(msg`What to check`)}
        spoken={t(msg`Check ${rowNumber} label`)}
      />
    </RowLead>
  );
}
