import { msg } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet, Callout, PushButton, TickRow, Txt } from '../../../components';
import { getPrintedDetails } from '../../../domain/services/printedDetails';
import { findContacts } from '../../../domain/services/recipients';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import type { RecipientQuestion } from '../hooks/useSendPrompts';

/** Lists the project's contacts, last choice first. Only those ticked on the form start ticked. */
export function RecipientSheet({ opened, onAnswer }: RecipientQuestion): ReactElement {
  const { t } = useLocale();
  const { form, project, definition, company } = opened;
  const contacts = findContacts(project, [
    form.to?.id,
    ...(project.lastRecipients[form.type] ?? []),
    ...project.contacts.map(({ id }) => id),
  ]).filter(({ email }) => email);
  const [contactIds, setContactIds] = useState(() =>
    form.copyTo.filter(id => id !== form.to?.id && contacts.some(contact => contact.id === id)),
  );
  const [isStanding, setIsStanding] = useState(false);
  const [outcome, setOutcome] = useState<'confirmed' | 'cancelled'>();
  const closeSheet = (nextOutcome: typeof outcome): void =>
    setOutcome(first => first ?? nextOutcome);

  return (
    <BottomSheet
      open={outcome === undefined}
      title={t(msg`Who gets this e-mail?`)}
      onClose={() => closeSheet('cancelled')}
      onClosed={() => onAnswer(outcome === 'confirmed' ? { contactIds, isStanding } : undefined)}
      actions={
        <>
          <PushButton label={t(msg`Continue`)} onPress={() => closeSheet('confirmed')} />
          <PushButton
            label={t(msg`Cancel`)}
            look="outline"
            onPress={() => closeSheet('cancelled')}
          />
        </>
      }
    >
      {definition.isConfidential && (
        <Callout
          icon={Lock}
          text={
            company.officeEmail
              ? t(
                  msg`This form holds personal details. It goes only to ${{ officeEmail: company.officeEmail }} unless you tick someone.`,
                )
              : t(
                  msg`This form holds personal details, and Settings has no office address. With nobody ticked, you type the address in the e-mail.`,
                )
          }
        />
      )}
      <Txt variant="small" tone="muted">
        {getPrintedDetails(opened).to
          ? t(msg`Only the people ticked here get ${{ number: form.number }}.`)
          : t(msg`The first person you tick becomes the To of ${{ number: form.number }}.`)}
      </Txt>
      {contacts.map(({ id, name, role, email }) => (
        <TickRow
          key={id}
          label={name}
          hint={joinParts([role, email])}
          on={id === form.to?.id || contactIds.includes(id)}
          disabled={id === form.to?.id}
          onChange={isTicked =>
            setContactIds([...contactIds.filter(other => other !== id), ...(isTicked ? [id] : [])])
          }
        />
      ))}
      {definition.standingRecipientsLabel && (
        <View className="border-t border-border pt-2">
          <TickRow
            label={t(definition.standingRecipientsLabel)}
            on={isStanding}
            onChange={setIsStanding}
          />
        </View>
      )}
    </BottomSheet>
  );
}
