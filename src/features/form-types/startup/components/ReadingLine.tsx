import { msg } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  InlineLabel,
  NumberField,
  PressableText,
  Txt,
  useEditorScope,
  useFieldValue,
  useIsSingleColumn,
  type RowLineProps,
} from '../../../../components';
import type { FormText } from '../../../../domain/entities/FormText';
import { useLocale } from '../../../../hooks';

/** The label takes a line of its own beside a rated value, or with large text. */
export const ReadingLine = memo(function ReadingLineView({
  name,
  index,
  onEdit,
}: RowLineProps): ReactElement {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const isSingleColumn = useIsSingleColumn();
  const param = useFieldValue<FormText>(`${name}.param`) ?? '';
  const unit = useFieldValue<FormText>(`${name}.unit`) ?? '';
  const rated = useFieldValue(`${name}.rated`) ?? null;
  const showRatedInputs: boolean = useFieldValue('data.showRatedInputs');
  const hasRatedInput = showRatedInputs || rated !== null;
  const isStacked = hasRatedInput || isSingleColumn;
  const rowNumber = index + 1;

  return (
    <View className="flex-row flex-wrap items-start gap-x-2">
      <PressableText
        accessibilityHint={t(msg`Rename or remove`)}
        onPress={() => onEdit(index)}
        className={isStacked ? 'w-full' : 'grow basis-24'}
      >
        {resolveText(param).trim() || t(msg`Reading ${rowNumber}`)}
      </PressableText>
      {hasRatedInput && (
        <NumberField
          name={`${name}.rated`}
          kind="reading"
          label={t(msg`Rated`)}
          unlabelled
          leading={<InlineLabel text={t(msg`Rated`)} />}
          spoken={t(msg`Reading ${rowNumber} rated`)}
          className={isSingleColumn ? 'mb-1.5 w-full' : 'grow basis-32'}
        />
      )}
      <NumberField
        name={`${name}.value`}
        kind="reading"
        label={t(msg`Value`)}
        unlabelled
        spoken={t(msg`Reading ${rowNumber} value`)}
        accessibilityHint={`${resolveText(param)} ${resolveText(unit)}`}
        className={isStacked ? 'grow basis-16' : 'w-[88px]'}
      />
      <Txt
        variant="small"
        tone="muted"
        className={`max-w-full py-3.5 ${isStacked ? 'min-w-12' : 'w-16'}`}
      >
        {resolveText(unit)}
      </Txt>
    </View>
  );
});
