import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Cells,
  DateField,
  MoreDetails,
  NumberField,
  TextField,
  TickField,
  TitledGroup,
  useEditorScope,
  type EditorSectionProps,
} from '../../../../components';
import { useLocale } from '../../../../hooks';

import { RfiAnswerGroup } from './RfiAnswerGroup';

export function RfiSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  const { currency } = useEditorScope();
  return (
    <Page>
      <RfiAnswerGroup />
      <TitledGroup title={t(msg`Request`)}>
        <TextField name="data.subject" label={t(msg`Subject`)} />
        <TextField name="data.question" label={t(msg`Question`)} multiline />
        <TextField name="data.suggestion" label={t(msg`Suggested answer`)} multiline />
        <DateField
          name="data.neededBy"
          label={t(msg`Response needed by`)}
          clearLabel={t(msg`Clear response needed by`)}
        />
        <View className="-my-1">
          <TickField name="data.costImpact" label={t(msg`Cost impact`)} />
          <TickField name="data.scheduleImpact" label={t(msg`Schedule impact`)} />
        </View>
        <MoreDetails
          names={[
            'data.drawing',
            'data.specSection',
            'data.location',
            'data.estimatedCost',
            'data.estimatedDays',
          ]}
        >
          <Cells>
            <TextField
              name="data.drawing"
              label={t(msg`Drawing`)}
              autoCapitalize="characters"
              autoCorrect={false}
              className="grow basis-28"
            />
            <TextField
              name="data.specSection"
              label={t(msg`Spec section`)}
              autoCorrect={false}
              className="grow basis-28"
            />
          </Cells>
          <TextField name="data.location" label={t(msg`Location`)} />
          <Cells>
            <NumberField
              name="data.estimatedCost"
              kind="amount"
              currency={currency}
              label={t(msg`Estimated cost`)}
              className="grow basis-28"
            />
            <NumberField
              name="data.estimatedDays"
              kind="quantity"
              label={t(msg`Estimated days`)}
              className="grow basis-28"
            />
          </Cells>
          <TickField name="data.hasResponseBox" label={t(msg`Print a box for the response`)} />
        </MoreDetails>
      </TitledGroup>
    </Page>
  );
}
