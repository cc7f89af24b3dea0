import { useRef, useState } from 'react';
import { openForm, type OpenedForm } from '../../../application/openForm';
import { useAskUser } from '../../../components';
import type { SiteContact } from '../../../domain/entities/JobProject';
import { crewRulesOf, lacksSignature } from '../../../domain/services/signing';
import { useService } from '../../../hooks';
import { useStack, waitForModalScreenDismissal } from '../../../navigation';
import { recipientsOf } from '../domain/message';

export interface RecipientQuestion {
  contacts: SiteContact[];
  /** The ticked contacts' ids, or `undefined` to cancel. */
  answer(ids: string[] | undefined): void;
}

/** Each check resolves whether to go on. */
interface SendingChecks {
  offerCompany(): Promise<boolean>;
  mentionNotice(): Promise<boolean>;
  readyToMail(): Promise<boolean>;
  recipientQuestion: RecipientQuestion | undefined;
}

const unsigned = ({ form, definition, company }: OpenedForm): boolean =>
  lacksSignature(form, definition, company);

/** The questions that may come between a tap and the PDF. */
export function useSendingChecks(formId: string): SendingChecks {
  const stack = useStack();
  const core = useService('core');
  const { deliver, companyPrompt } = useService('delivery');
  const ask = useAskUser();
  const mentioned = useRef<string>(undefined);
  const [recipientQuestion, setRecipientQuestion] = useState<RecipientQuestion>();
  const open = (): Promise<OpenedForm> => openForm(core, formId);

  const getSignature = async (): Promise<boolean> => {
    const opened = await open();
    if (!unsigned(opened)) {
      return true;
    }
    const signer = `${crewRulesOf(opened.definition) ? 'At least one' : 'The'} ${opened.definition.signedBy.role.toLowerCase()}`;
    if (
      !(await ask({
        title: 'Signature required',
        message: `${signer} must sign before this form is e-mailed.`,
        yes: 'Sign now',
        no: 'Not now',
      }))
    ) {
      return false;
    }
    stack.navigate('Sign', { formId });
    await waitForModalScreenDismissal(stack);
    return !unsigned(await open());
  };

  const offerCompany = async (): Promise<boolean> => {
    const leaving =
      (await companyPrompt.takeTurn()) &&
      (await ask({
        title: 'Add your company?',
        message:
          'Your PDFs have a plain header until you fill in your company and logo in Settings.',
        yes: 'Open Settings',
        no: 'Not now',
      }));
    if (leaving) {
      stack.navigate('CompanyProfile');
    }
    return !leaving;
  };

  const mentionNotice = async (): Promise<boolean> => {
    const { form, definition } = await open();
    const message = form.status === 'sent' ? undefined : definition.sendNotice?.(form.data);
    if (!message || message === mentioned.current) {
      return true;
    }
    mentioned.current = message;
    return ask({ title: 'Before you send', message, yes: 'Send anyway' });
  };

  const getRecipients = async (): Promise<boolean> => {
    const opened = await open();
    const contacts = opened.project.contacts.filter(({ email }) => email);
    if (contacts.length === 0 || recipientsOf(opened).length > 0) {
      return true;
    }
    const ids = await new Promise<string[] | undefined>(answer =>
      setRecipientQuestion({ contacts, answer }),
    );
    setRecipientQuestion(undefined);
    if (ids) {
      await deliver.address(formId, ids);
    }
    return ids !== undefined;
  };

  return {
    offerCompany,
    mentionNotice,
    // The notice is first, because acting on it after signing would clear the signature.
    readyToMail: async () =>
      (await mentionNotice()) &&
      (await getSignature()) &&
      (await offerCompany()) &&
      getRecipients(),
    recipientQuestion,
  };
}
