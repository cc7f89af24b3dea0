import { createContext, useContext, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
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
import { normalizeName } from '../../../domain/services/signing';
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

/** A signed member's name is read-only. Their company can still be corrected. */
function CrewMemberFields({
  name,
  title,
  removeButton,
  hasCompany,
}: RowFieldsProps & Pick<CrewRowOptions, 'hasCompany'>): ReactElement {
  const { getValues } = useFormContext();
  const signatureId: string = useWatch({ name: `${name}.signatureId` });
  const signature = useContext(SignaturesContext)?.find(({ id }) => id === signatureId);

  const isListedElsewhere = (candidate: string): boolean => {
    const crew: CrewMember[] = getValues(name.slice(0, name.lastIndexOf('.')));
    return crew.some(
      member =>
        member.signatureId !== signatureId &&
        normalizeName(member.name) === normalizeName(candidate),
    );
  };

  return (
    <>
      {signature ? (
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <SignatureDetails signature={signature} />
          </View>
          <View className="-mr-2">{removeButton}</View>
        </View>
      ) : (
        <RowLead button={removeButton}>
          <SuggestionField
            category="crew"
            cellNames={hasCompany ? ['company'] : []}
            isExcluded={isListedElsewhere}
            name={`${name}.name`}
            label={title}
            spoken={`${title} name`}
            placeholder="Name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        </RowLead>
      )}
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
