import { zodResolver } from '@hookform/resolvers/zod';
import { msg } from '@lingui/core/macro';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { idGeneratorToken } from '../../../application/sharedTokens';
import {
  BottomSheet,
  EmailField,
  GlyphButton,
  HookFormProvider,
  InlineLabel,
  PushButton,
  SelectBox,
  TextField,
  useAttempt,
  useIsSingleColumn,
} from '../../../components';
import type { JobProject, SiteContact } from '../../../domain/entities/JobProject';
import { useLocale, useService } from '../../../hooks';
import { saveProjectToken } from '../application/SaveProjectUseCase';
import { blankContact, createNamedContactSchema } from '../domain/projectEntry';

interface ContactChooserProps {
  label: string;
  project: JobProject;
  value: SiteContact | null;
  onChange(contact: SiteContact | null): void;
}

/** Picks one of a project's contacts, or adds one to the project on the spot. */
export function ContactChooser({
  label,
  project,
  value,
  onChange,
}: ContactChooserProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isSingleColumn = useIsSingleColumn();
  const newId = useService(idGeneratorToken);
  const save = useService(saveProjectToken);
  const { attempt, busy } = useAttempt();
  const [adding, setAdding] = useState(false);
  const addedContact = useRef<SiteContact>(null);
  const fields = useForm({
    defaultValues: blankContact(''),
    resolver: zodResolver(createNamedContactSchema(locale)),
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
      { value: '', label: t(msg`Nobody`) },
      ...contacts.map(({ id, name, role }) => ({ value: id, label: name, detail: role })),
    ],
    [contacts, t],
  );

  const add = fields.handleSubmit(entry =>
    attempt(t(msg`Could not save`), async () => {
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
      <View className="flex-row flex-wrap items-start justify-end">
        <SelectBox
          label={label}
          unlabelled={!isSingleColumn}
          leading={!isSingleColumn && <InlineLabel text={label} />}
          choices={choices}
          value={value?.id ?? null}
          onChange={id => onChange(contacts.find(contact => contact.id === id) ?? null)}
          className={isSingleColumn ? 'w-full' : 'flex-1'}
        />
        <GlyphButton
          name={t(msg`Add contact`)}
          icon={UserPlus}
          size={20}
          look="link"
          onPress={() => setAdding(true)}
        />
      </View>
      <BottomSheet
        open={adding}
        title={t(msg`New contact`)}
        onClose={() => setAdding(false)}
        onClosed={selectAddedContact}
      >
        <HookFormProvider {...fields}>
          <TextField
            name="name"
            label={t(msg`Name`)}
            spoken={t(msg`Contact name`)}
            autoCapitalize="words"
          />
          <TextField name="role" label={t(msg`Role`)} spoken={t(msg`Contact role`)} />
          <EmailField name="email" label={t(msg`E-mail`)} spoken={t(msg`Contact e-mail`)} />
          <TextField
            name="phone"
            label={t(msg`Phone`)}
            spoken={t(msg`Contact phone`)}
            inputMode="tel"
            limit={60}
          />
        </HookFormProvider>
        <PushButton label={t(msg`Save`)} busy={busy} onPress={add} />
      </BottomSheet>
    </>
  );
}
