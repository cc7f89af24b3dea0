import { msg } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  NumberField,
  PressableText,
  Txt,
  useEditorScope,
  useIsSingleColumn,
  type RowLineProps,
} from '../../../../components';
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
  const [param = '', unit = '', rated = null, showRatedInputs] = useWatch({
    name: [`${name}.param`, `${name}.unit`, `${name}.rated`, 'data.showRatedInputs'],
  });
  const hasRatedInput = showRatedInputs || rated !== null;
  const isStacked = hasRatedInput || isSingleColumn;
  const rowNumber = index + 1;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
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
          spoken={t(msg`Reading ${rowNumber} rated`)}
          className={isSingleColumn ? 'w-full' : 'grow basis-20'}
        />
      )}
      <NumberField
        name={`${name}.value`}
        kind="reading"
        label={t(msg`Value`)}
        unlabelled={!hasRatedInput}
        spoken={t(msg`Reading ${rowNumber} value`)}
        accessibilityHint={`${resolveText(param)} ${resolveText(unit)}`}
        className={isStacked ? 'grow basis-20' : 'w-[88px]'}
      />
      <Txt
        variant="small"
        tone="muted"
        className={`max-w-full ${isSingleColumn ? 'min-w-14' : 'w-16'} ${hasRatedInput ? 'pt-6' : ''}`}
      >
        {resolveText(unit)}
      </Txt>
    </View>
  );
});
