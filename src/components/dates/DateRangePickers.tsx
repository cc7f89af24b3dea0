import { msg } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { clockToken } from '../../application/sharedTokens';
import { dayOf } from '../../domain/services/calendar';
import {
  datePresetNames,
  resolveDateRange,
  type DatePreset,
  type DateSelection,
} from '../../domain/services/dateRange';
import { useLocale, useService } from '../../hooks';
import { Pill, PillGroup } from '../chips';
import { DateBox } from '../inputs/DateBox';
import type { OptionMenuProps } from '../inputs/OptionMenu';
import { SelectChip } from '../inputs/SelectChip';
import { Cells } from '../layout/Cells';

const customOption = 'custom';
const allPresets = Object.keys(datePresetNames) as DatePreset[];

interface DateRangeInputsProps {
  value: DateSelection;
  onChange(value: DateSelection): void;
}

interface DateRangePickerProps extends DateRangeInputsProps {
  /** The presets to offer, in order. The default is all of them. */
  presets?: DatePreset[];
}

/** The presets, then an option that starts a custom range from the dates that are selected. */
function useDateOptions({
  value,
  onChange,
  presets = allPresets,
}: DateRangePickerProps): Pick<OptionMenuProps<string>, 'choices' | 'value' | 'onChange'> {
  const { t } = useLocale();
  const now = useService(clockToken);
  return {
    choices: [
      ...presets.map(preset => ({ value: preset, label: t(datePresetNames[preset]) })),
      { value: customOption, label: t(msg`Choose dates`) },
    ],
    value: typeof value === 'string' ? value : customOption,
    onChange: option =>
      onChange(presets.find(preset => preset === option) ?? resolveDateRange(value, dayOf(now()))),
  };
}

/** The two ends of a custom range. Renders nothing for a preset. */
export function DateRangeInputs({ value, onChange }: DateRangeInputsProps): ReactNode {
  const { t } = useLocale();
  if (typeof value === 'string') {
    return null;
  }
  return (
    <Cells>
      <DateBox
        label={t(msg`First day`)}
        className="grow basis-40"
        value={value.start}
        onChange={start => onChange({ ...value, start })}
      />
      <DateBox
        label={t(msg`Last day`)}
        className="grow basis-40"
        value={value.end}
        onChange={end => onChange({ ...value, end })}
      />
    </Cells>
  );
}

/** For a card: each preset in one tap, over the inputs of a custom range. */
export function DateRangeField(props: DateRangePickerProps): ReactElement {
  const { t } = useLocale();
  const options = useDateOptions(props);
  return (
    <>
      <PillGroup role="radiogroup" name={t(msg`Dates`)}>
        {options.choices.map(({ value, label }) => (
          <Pill
            key={value}
            role="radio"
            label={label}
            on={value === options.value}
            className="grow"
            onPress={() => options.onChange(value)}
          />
        ))}
      </PillGroup>
      <DateRangeInputs value={props.value} onChange={props.onChange} />
    </>
  );
}

/** For a row of filters. Render `DateRangeInputs` near it. */
export function DateRangeChip(props: DateRangePickerProps): ReactElement {
  const { t } = useLocale();
  const options = useDateOptions(props);
  // A chip with a blank value shows as off.
  const getChipValue = (value: string | null): string => (value === 'anyDate' ? '' : (value ?? ''));
  return (
    <SelectChip
      name={t(msg`Dates`)}
      title={t(msg`Filter by date`)}
      choices={options.choices.map(choice => ({ ...choice, value: getChipValue(choice.value) }))}
      value={getChipValue(options.value)}
      onChange={value => options.onChange(value || 'anyDate')}
    />
  );
}
