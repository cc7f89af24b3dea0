import { msg } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  PressableText,
  useEditorScope,
  useFieldValue,
  type RowLineProps,
} from '../../../components';
import type { FormText } from '../../../domain/entities/FormText';
import { useLocale } from '../../../hooks';
import { CheckResultField } from './CheckResultField';

/** A row with a `label` and a `result`, on one line. */
export const CheckLine = memo(function CheckLineView({
  name,
  index,
  onEdit,
}: RowLineProps): ReactElement {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const label: FormText = useFieldValue(`${name}.label`) ?? '';
  const rowNumber = index + 1;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <PressableText
        accessibilityHint={t(msg`Rename or remove`)}
        onPress={() => onEdit(index)}
        className="grow basis-28"
      >
        {resolveText(label).trim() || t(msg`Check ${rowNumber}`)}
      </PressableText>
      <CheckResultField name={`${name}.result`} spoken={t(msg`Check ${rowNumber} result`)} />
    </View>
  );
});
