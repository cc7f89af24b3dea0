import { createContext, useContext, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  MoreDetails,
  RowLead,
  SuggestionField,
  TextField,
  type RowFieldsProps,
  type RowKind,
} from '../../../components';
import type { CrewMember, Signature } from '../../../domain/entities/Signature';
import { joinParts } from '../../../domain/services/text';
import { SignatureDetails } from './SignatureDetails';

/** The stored signatures of the form being edited. */
export const SignaturesContext = createContext<Signature[] | undefined>(undefined);

interface CrewRowOptions {
  /** "Worker" gives "Add worker" and "Worker 1 name". */
  noun: string;
  /** Whether each member has an optional company field. */
  hasCompany: boolean;
}

/** Inputs for an unsigned member. A signed member is read-only and can only be removed. */
function CrewMemberFields({
  name,
  title,
  removeButton,
  hasCompany,
}: RowFieldsProps & Pick<CrewRowOptions, 'hasCompany'>): ReactElement {
  const [signatureId, company]: string[] = useWatch({
    name: [`${name}.signatureId`, `${name}.company`],
  });
  const signature = useContext(SignaturesContext)?.find(({ id }) => id === signatureId);
  if (signature) {
    return (
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <SignatureDetails signature={signature} company={company} />
        </View>
        <View className="-mr-2">{removeButton}</View>
      </View>
    );
  }
  return (
    <>
      <RowLead button={removeButton}>
        <SuggestionField
          category="crew"
          cellNames={hasCompany ? ['company'] : []}
          name={`${name}.name`}
          label={title}
          spoken={`${title} name`}
          placeholder="Name"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </RowLead>
      {hasCompany && (
        <MoreDetails names={[`${name}.company`]} spoken={`${title} more details`}>
          <TextField
            name={`${name}.company`}
            label="Company"
            spoken={`${title} company`}
            autoCapitalize="words"
          />
        </MoreDetails>
      )}
    </>
  );
}

/** Call once per form type, outside any component. */
export function createCrewRowKind({ noun, hasCompany }: CrewRowOptions): RowKind<CrewMember> {
  return {
    noun,
    cells: ['name'],
    Fields: props => <CrewMemberFields {...props} hasCompany={hasCompany} />,
    blank: newId => ({ signatureId: newId(), name: '', company: '' }),
    summary: ({ name, company }) => joinParts([name, company]),
  };
}
