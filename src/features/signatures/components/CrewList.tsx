import { useCallback, type ReactElement } from 'react';
import { RowList, useEditorScope, useRowList, type RowKind } from '../../../components';
import type { CrewMember } from '../../../domain/entities/Signature';
import { useStoredForm } from '../../../hooks';
import { SignaturesContext } from './CrewMemberFields';
import { PreviousCrewButton } from './PreviousCrewButton';

interface CrewListProps {
  /** The dotted field name of the crew array, such as `data.attendees`. */
  name: string;
  title: string;
  /** From `createCrewRowKind`. */
  rowKind: RowKind<CrewMember>;
}

/** The editor section that lists the people who sign a crew form. */
export function CrewList({ name, title, rowKind }: CrewListProps): ReactElement {
  const { formId } = useEditorScope();
  const { data: form } = useStoredForm(formId);
  const signatures = form?.signatures;
  const getRemovalWarning = useCallback(
    ({ signatureId }: CrewMember) => {
      const signature = signatures?.find(({ id }) => id === signatureId);
      return signature && `${signature.signerName} has signed. Their signature will be deleted.`;
    },
    [signatures],
  );
  const list = useRowList(name, rowKind, getRemovalWarning);
  return (
    <SignaturesContext.Provider value={signatures}>
      <RowList title={title} list={list}>
        {form && <PreviousCrewButton form={form} list={list} />}
      </RowList>
    </SignaturesContext.Provider>
  );
}
