import { useCallback, type ReactElement } from 'react';
import { RowList, useEditorScope, useRowList, type RowKind } from '../../../components';
import type { CrewMember } from '../../../domain/entities/Signature';
import { getSignerRowId } from '../../../domain/services/signing';
import { useOpenedForm } from '../../../hooks';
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
  const { form } = useOpenedForm(useEditorScope().session);
  const { signatures } = form;
  const isSigned = useCallback(
    ({ signatureId }: CrewMember) => signatures.map(getSignerRowId).includes(signatureId),
    [signatures],
  );
  const list = useRowList(name, rowKind, isSigned);
  return (
    <SignaturesContext.Provider value={signatures}>
      <RowList title={title} list={list}>
        <PreviousCrewButton form={form} list={list} />
      </RowList>
    </SignaturesContext.Provider>
  );
}
