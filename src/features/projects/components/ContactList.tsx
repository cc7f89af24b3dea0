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
import { blankContact } from '../domain/projectEntry';

function ContactFields({ name, title, removeButton }: RowFieldsProps): ReactElement {
  return (
    <>
      <RowLead button={removeButton}>
        <TextField
          name={`${name}.name`}
          label="Name"
          spoken={`${title} name`}
          autoCapitalize="words"
        />
      </RowLead>
      <TextField
        name={`${name}.role`}
        label="Role"
        spoken={`${title} role`}
        placeholder="Client, project manager, consultant"
      />
      <EmailField name={`${name}.email`} label="E-mail" spoken={`${title} e-mail`} />
    </>
  );
}

const contactRows: RowKind<SiteContact> = {
  noun: 'Contact',
  cells: ['name', 'role', 'email'],
  Fields: ContactFields,
  blank: newId => blankContact(newId()),
  summary: ({ name, role, email }) => joinParts([name, role, email]),
};

export function ContactList(): ReactElement {
  return <RowList title="Contacts" list={useRowList('contacts', contactRows)} />;
}
