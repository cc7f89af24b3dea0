import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Cells,
  DateField,
  MoreDetails,
  TextField,
  TickField,
  TitledGroup,
  type EditorSectionProps,
} from '../../../../components';
import { PhotosField } from '../../../photos';
import { RfiAnswerGroup } from './RfiAnswerGroup';

export function RfiSection({ Page }: EditorSectionProps): ReactElement {
  return (
    <Page>
      <RfiAnswerGroup />
      <TitledGroup title="Request">
        <TextField name="data.subject" label="Subject" />
        <TextField name="data.question" label="Question" multiline />
        <TextField name="data.suggestion" label="Suggested answer" multiline />
        <DateField name="data.neededBy" label="Response needed by" clearable />
        <View className="-my-1">
          <TickField name="data.costImpact" label="Cost impact" />
          <TickField name="data.scheduleImpact" label="Schedule impact" />
        </View>
        <MoreDetails names={['data.drawing', 'data.specSection', 'data.location']}>
          <Cells>
            <TextField
              name="data.drawing"
              label="Drawing"
              autoCapitalize="characters"
              autoCorrect={false}
              className="grow basis-28"
            />
            <TextField
              name="data.specSection"
              label="Spec section"
              autoCorrect={false}
              className="grow basis-28"
            />
          </Cells>
          <TextField name="data.location" label="Location" />
        </MoreDetails>
      </TitledGroup>
      <PhotosField />
    </Page>
  );
}
