import { zodResolver } from '@hookform/resolvers/zod';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { idGeneratorToken } from '../../../application/sharedTokens';
import {
  BottomSheet,
  EmailField,
  GlyphButton,
  PushButton,
  RowLead,
  SelectBox,
  TextField,
  useAttempt,
} from '../../../components';
import type { JobProject, SiteContact } from '../../../domain/entities/JobProject';
import { useService } from '../../../hooks';
import { saveProjectToken } from '../application/SaveProjectUseCase';
import { blankContact, contactEntrySchema } from '../domain/projectEntry';

const namedContactSchema = contactEntrySchema.refine(({ name }) => name, {
  path: ['name'],
  error: 'Enter a name',
});

interface ContactChooserProps {
  label: string;
  hint?: string;
  project: JobProject;
  value: SiteContact | null;
  onChange(contact: SiteContact | null): void;
}

/** Picks one of a project's contacts, or adds one to the project on the spot. */
export function ContactChooser({
  label,
  hint,
  project,
  value,
  onChange,
}: ContactChooserProps): ReactElement {
  const newId = useService(idGeneratorToken);
  const save = useService(saveProjectToken);
  const { attempt, busy } = useAttempt();
  const [adding, setAdding] = useState(false);
  const addedContact = useRef<SiteContact>(null);
  const fields = useForm({
    defaultValues: blankContact(''),
    resolver: zodResolver(namedContactSchema),
    mode: 'onTouched',
  });

  // The form may name someone who has since left the project's list.
  const contacts = useMemo(
    () =>
      !value || project.contacts.some(({ id }) => id === value.id)
        ? project.contacts
        : [value, ...project.contacts],
    [project.contacts, value],
  );
  const choices = useMemo(
    () => [
      { value: '', label: 'Nobody' },
      ...contacts.map(({ id, name, role }) => ({ value: id, label: name, detail: role })),
    ],
    [contacts],
  );

  const add = fields.handleSubmit(entry =>
    attempt('Could not save', async () => {
      const contact = { ...entry, id: newId() };
      await save.addContact(project.id, contact);
      addedContact.current = contact;
      setAdding(false);
      fields.reset();
    }),
  );

  // Runs once the sheet has gone, since changing the To of a signed form opens a dialog.
  const selectAddedContact = (): void => {
    if (addedContact.current) {
      onChange(addedContact.current);
      addedContact.current = null;
    }
  };

  return (
    <>
      <RowLead
        button={
          <GlyphButton
            name="Add contact"
            icon={UserPlus}
            size={20}
            look="link"
            onPress={() => setAdding(true)}
          />
        }
      >
        <SelectBox
          label={label}
          hint={hint}
          placeholder="Choose a contact"
          choices={choices}
          value={value?.id ?? null}
          onChange={id => onChange(contacts.find(contact => contact.id === id) ?? null)}
        />
      </RowLead>
      <BottomSheet
        open={adding}
        title="New contact"
        onClose={() => setAdding(false)}
        onClosed={selectAddedContact}
      >
        <FormProvider {...fields}>
          <TextField name="name" label="Name" spoken="Contact name" autoCapitalize="words" />
          <TextField name="role" label="Role" spoken="Contact role" />
          <EmailField name="email" label="E-mail" spoken="Contact e-mail" />
        </FormProvider>
        <PushButton label="Save" busy={busy} onPress={add} />
      </BottomSheet>
    </>
  );
}
