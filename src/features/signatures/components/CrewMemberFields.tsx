import { msg } from '@lingui/core/macro';
import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  MoreDetails,
  RowLead,
  SuggestionField,
  TextField,
  Txt,
  useFieldStore,
  useFieldValue,
  type RowFieldsProps,
  type RowKind,
  type RowMessages,
} from '../../../components';
import type { CrewMember, Signature } from '../../../domain/entities/Signature';
import type { Message } from '../../../domain/locale';
import { getSignerRowId, normalizeName } from '../../../domain/services/signing';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { SignatureDetails } from './SignatureDetails';

/** The stored signatures of the form being edited. */
export const SignaturesContext = createContext<Signature[] | undefined>(undefined);

interface CrewRowOptions {
  messages: RowMessages;
  /** "Worker 1 name". */
  getNameLabel(rowNumber: number): Message;
  /** The accessible names of each member's optional company field, if the crew has one. */
  companyField?: {
    getLabel(rowNumber: number): Message;
    getDetailsLabel(rowNumber: number): Message;
  };
}

/** The name is read-only once the member has signed any part. Their company can still be corrected. */
function CrewMemberFields({
  name,
  title,
  rowNumber,
  removeButton,
  getNameLabel,
  companyField,
}: RowFieldsProps & Omit<CrewRowOptions, 'messages'>): ReactElement {
  const { t } = useLocale();
  const { getValue } = useFieldStore();
  const signatureId: string = useFieldValue(`${name}.signatureId`);
  const signatures = useContext(SignaturesContext)?.filter(
    each => getSignerRowId(each) === signatureId,
  );
  const signature = signatures?.find(({ sectionId }) => !sectionId) ?? signatures?.[0];

  const isListedElsewhere = (candidate: string): boolean => {
    const crew: CrewMember[] = getValue(name.slice(0, name.lastIndexOf('.')));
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
            {signature.sectionId ? (
              <>
                <Txt variant="strong">{signature.signerName}</Txt>
                <Txt variant="small" tone="muted">
                  {t(msg`Not signed`)}
                </Txt>
              </>
            ) : (
              <SignatureDetails signature={signature} />
            )}
          </View>
          <View className="-mr-2">{removeButton}</View>
        </View>
      ) : (
        <RowLead button={removeButton}>
          <SuggestionField
            category="crew"
            cellNames={companyField ? ['company'] : []}
            isExcluded={isListedElsewhere}
            name={`${name}.name`}
            label={title}
            spoken={t(getNameLabel(rowNumber))}
            placeholder={t(msg`Name`)}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </RowLead>
      )}
      {companyField && (
        <MoreDetails
          names={[`${name}.company`]}
          spoken={t(companyField.getDetailsLabel(rowNumber))}
        >
          <TextField
            name={`${name}.company`}
            label={t(msg`Company`)}
            spoken={t(companyField.getLabel(rowNumber))}
            autoCapitalize="words"
          />
        </MoreDetails>
      )}
    </>
  );
}

/** Call once per form type, outside any component. */
export function createCrewRowKind({ messages, ...labels }: CrewRowOptions): RowKind<CrewMember> {
  return {
    messages,
    cells: ['name'],
    Fields: props => <CrewMemberFields {...props} {...labels} />,
    blank: newId => ({ signatureId: newId(), name: '', company: '' }),
    summary: ({ name, company }) => joinParts([name, company]),
  };
}
