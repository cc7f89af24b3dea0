import { createContext, useContext, type ReactNode } from 'react';
import { ScrollBody } from '../../../components';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { BillingNotices, type BillingActions } from '../../billing';
import { SignatureSummary } from '../../signatures';
import { EvidenceFields } from './EvidenceFields';
import { HeaderFields } from './HeaderFields';
import { RecordNotices } from './RecordNotices';

interface EditorPageState {
  opened: OpenedForm;
  billing: BillingActions;
  startSigning(signatureId?: string): void;
}

export const EditorPageContext = createContext<EditorPageState | null>(null);

/** The page that a type's section puts its cards on. */
export function EditorPage({ children }: { children: ReactNode }): ReactNode {
  const state = useContext(EditorPageContext);
  return (
    state && (
      <ScrollBody>
        <RecordNotices opened={state.opened} />
        <BillingNotices form={state.opened.form} actions={state.billing} />
        <HeaderFields
          project={state.opened.project}
          printedTo={state.opened.form.frozen?.to?.name}
        />
        {children}
        <EvidenceFields type={state.opened.form.type} />
        <SignatureSummary opened={state.opened} onSign={state.startSigning} />
      </ScrollBody>
    )
  );
}
