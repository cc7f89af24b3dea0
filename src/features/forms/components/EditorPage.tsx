import { createContext, useContext, type ReactNode } from 'react';
import type { OpenedForm } from '../../../application/openForm';
import { ScrollBody } from '../../../components';
import { SignatureSummary } from '../../signatures';
import { HeaderFields } from './HeaderFields';

interface EditorPageState {
  opened: OpenedForm;
  sign(signatureId?: string): void;
}

export const EditorPageContext = createContext<EditorPageState | null>(null);

/** The page that a type's section puts its cards on. */
export function EditorPage({ children }: { children: ReactNode }): ReactNode {
  const state = useContext(EditorPageContext);
  return (
    state && (
      <ScrollBody>
        <HeaderFields
          project={state.opened.project}
          printedTo={state.opened.form.frozen?.to?.name}
        />
        {children}
        <SignatureSummary opened={state.opened} onSign={state.sign} />
      </ScrollBody>
    )
  );
}
