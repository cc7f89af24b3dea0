import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  EmailField,
  RowLead,
  RowList,
  TextField,
  useRowList,
  type RowFieldsProps,
  type RowKind,
} from '../../../components';
import type { SiteContact } from '../../../domain/entities/JobProject';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { blankContact } from '../domain/projectEntry';

function ContactFields({ name, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.name`}
          label={t(msg`Name`)}
          spoken={t(msg`Contact ${rowNumber} name`)}
          autoCapitalize="words"
        />
      </RowLead>
      <TextField
        name={`${name}.role`}
        label={t(msg`Role`)}
        spoken={t(msg`Contact ${rowNumber} role`)}
        placeholder={t(msg`Client, project manager, consultant`)}
      />
      <EmailField
        name={`${name}.email`}
        label={t(msg`E-mail`)}
        spoken={t(msg`Contact ${rowNumber} e-mail`)}
      />
      <TextField
        name={`${name}.phone`}
        label={t(msg`Phone`)}
        spoken={t(msg`Contact ${rowNumber} phone`)}
        inputMode="tel"
        limit={60}
      />
    </>
  );
}

const contactRows: RowKind<SiteContact> = {
  messages: {
    addLabel: msg`Add contact`,
    getTitle: rowNumber => msg`Contact ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove contact ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove contact ${rowNumber}?`,
  },
  cells: ['name', 'role', 'email', 'phone'],
  Fields: ContactFields,
  blank: newId => blankContact(newId()),
  summary: ({ name, role, email, phone }) => joinParts([name, role, email, phone]),
};

export function ContactList(): ReactElement {
  const { t } = useLocale();
  return <RowList title={t(msg`Contacts`)} list={useRowList('contacts', contactRows)} />;
}
