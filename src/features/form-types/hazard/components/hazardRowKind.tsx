import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Cells,
  SelectBox,
  TextField,
  useBoundField,
  useChoices,
  useScrollOnFocusRequest,
  type RowFieldsProps,
  type RowKind,
  type RowMessages,
} from '../../../../components';
import type { Message } from '../../../../domain/locale';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { riskNames, unratedRiskName, type HazardRow } from '../domain/HazardData';

/** A list's messages, with the accessible name of each input in a row. */
export interface HazardRowMessages extends RowMessages {
  getHazardLabel(rowNumber: number): Message;
  getRiskLabel(rowNumber: number): Message;
  getControlLabel(rowNumber: number): Message;
}

const riskChoiceLabels = { ...riskNames, unrated: unratedRiskName };

function RiskField({ name, spoken }: { name: string; spoken: string }): ReactElement {
  const { t } = useLocale();
  const choices = useChoices(riskChoiceLabels);
  const { value, set } = useBoundField<HazardRow['risk']>(name);
  return (
    <View ref={useScrollOnFocusRequest(name)} collapsable={false} className="grow basis-32">
      <SelectBox
        label={t(msg`Risk`)}
        unlabelled
        spoken={spoken}
        placeholder={t(msg`Risk`)}
        choices={choices}
        value={value}
        onChange={choice => set(choice === 'unrated' ? null : choice)}
      />
    </View>
  );
}

function HazardFields({
  name,
  title,
  rowNumber,
  removeButton,
  messages,
}: RowFieldsProps & { messages: HazardRowMessages }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Cells>
        <TextField
          name={`${name}.hazard`}
          label={title}
          unlabelled
          spoken={t(messages.getHazardLabel(rowNumber))}
          placeholder={title}
          className="grow-[8] basis-36"
        />
        <RiskField name={`${name}.risk`} spoken={t(messages.getRiskLabel(rowNumber))} />
      </Cells>
      <View className="flex-row items-start gap-1">
        <TextField
          name={`${name}.control`}
          label={t(msg`Control`)}
          unlabelled
          spoken={t(messages.getControlLabel(rowNumber))}
          placeholder={t(msg`Control`)}
          className="flex-1"
        />
        <View className="-mr-2">{removeButton}</View>
      </View>
    </>
  );
}

export const createHazardRowKind = (messages: HazardRowMessages): RowKind<HazardRow> => ({
  messages,
  cells: ['hazard', 'control'],
  Fields: props => <HazardFields {...props} messages={messages} />,
  blank: () => ({ hazard: '', risk: null, control: '' }),
  summary: ({ hazard, risk, control }, { locale, resolveText }) =>
    joinParts([resolveText(hazard), risk && locale.t(riskNames[risk]), resolveText(control)]),
});
