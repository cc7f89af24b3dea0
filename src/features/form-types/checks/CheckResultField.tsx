import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableText, useBoundField, useChoices, useIsSingleColumn } from '../../../components';
import { checkResultLabels, type CheckResult } from './domain/checkResults';

interface CheckResultFieldProps {
  name: string;
  /** The group's accessible name. */
  spoken: string;
}

/** Pass, Fail or N/A, for the end of a wrapping row. Tapping the selected answer clears it. */
export function CheckResultField({ name, spoken }: CheckResultFieldProps): ReactElement {
  const { value: result, set } = useBoundField<CheckResult>(name);
  const choices = useChoices(checkResultLabels);
  const selectedClasses =
    result === 'fail' ? 'border-destructive bg-destructive' : 'border-primary bg-primary';

  return (
    <View
      role="radiogroup"
      aria-label={spoken}
      className={`flex-row gap-1 ${useIsSingleColumn() ? 'w-full flex-wrap' : 'ml-auto'}`}
    >
      {choices.map(({ value, label }) => (
        <PressableText
          key={value}
          role="radio"
          aria-checked={value === result}
          tone={value === result ? 'onPrimary' : 'foreground'}
          onPress={() => set(value === result ? null : value)}
          className={`grow overflow-hidden rounded-xl border px-1.5 text-center ${value === result ? selectedClasses : 'border-input bg-card'}`}
        >
          {label}
        </PressableText>
      ))}
    </View>
  );
}
