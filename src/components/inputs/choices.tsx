import equal from 'fast-deep-equal';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { isBuiltInText, type FormText } from '../../domain/entities/FormText';
import { Pill, PillGroup } from '../chips';
import { Glyph } from '../Glyph';
import { Txt } from '../Txt';
import { Labelled, type LabelProps } from './Labelled';
import type { Choice } from './OptionMenu';
import { useBoundField } from '../fields/fieldHooks';
import { useScrollOnFocusRequest } from './useFieldFocus';

interface SingleChoiceProps extends LabelProps {
  name: string;
  choices: readonly Choice[];
  /** Tapping the selected choice sets the value back to `null`. */
  clearable?: boolean;
  /** The choice that is red while selected. */
  alarmValue?: string;
  /** Replaces the write to `name`, for a choice that changes other fields with it. */
  onSelect?(value: string): void;
}

/** One of a few, in one tap. */
export function ChoiceField({
  name,
  choices,
  clearable,
  alarmValue,
  onSelect,
  ...labels
}: SingleChoiceProps): ReactElement {
  const { value: chosen, set, error } = useBoundField<string | null>(name);
  return (
    <Labelled ref={useScrollOnFocusRequest(name)} {...labels} error={error}>
      <PillGroup role="radiogroup" name={labels.spoken ?? labels.label}>
        {choices.map(({ value, label }) => (
          <Pill
            key={value}
            role="radio"
            label={label}
            on={value === chosen}
            alarm={value === alarmValue}
            className="grow"
            onPress={() =>
              onSelect ? onSelect(value) : set(clearable && value === chosen ? null : value)
            }
          />
        ))}
      </PillGroup>
    </Labelled>
  );
}

interface MultipleChoiceProps extends LabelProps {
  name: string;
  choices: readonly { value: FormText; label: string }[];
}

/** Any of several, held as a list of their values. */
export function TicksField({ name, choices, ...labels }: MultipleChoiceProps): ReactElement {
  const { value: ticked, set, error } = useBoundField<FormText[]>(name);
  const isTicked = (value: FormText): boolean => ticked.some(other => equal(other, value));
  const toggle = (value: FormText): Promise<boolean> =>
    set(isTicked(value) ? ticked.filter(other => !equal(other, value)) : [...ticked, value]);
  return (
    <Labelled {...labels} error={error}>
      <PillGroup name={labels.spoken ?? labels.label}>
        {choices.map(({ value, label }) => (
          <Pill
            key={isBuiltInText(value) ? value.key : value}
            role="checkbox"
            label={label}
            on={isTicked(value)}
            leadingIcon={isTicked(value) ? Check : Plus}
            onPress={() => toggle(value)}
          />
        ))}
      </PillGroup>
    </Labelled>
  );
}

interface TickRowProps {
  label: string;
  spoken?: string;
  hint?: string;
  on: boolean;
  disabled?: boolean;
  onChange(on: boolean): void;
}

export function TickRow({
  label,
  spoken = label,
  hint,
  on,
  disabled,
  onChange,
}: TickRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={spoken}
      accessibilityHint={hint}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      <Glyph
        icon={on ? SquareCheckBig : Square}
        size={24}
        colour={on && !disabled ? 'primary' : 'input'}
      />
      <View className="flex-1">
        <Txt>{label}</Txt>
        {hint ? (
          <Txt variant="small" tone="muted">
            {hint}
          </Txt>
        ) : null}
      </View>
    </Pressable>
  );
}

export function TickField({
  name,
  ...row
}: Omit<TickRowProps, 'on' | 'onChange'> & { name: string }): ReactElement {
  const { value, set } = useBoundField<boolean>(name);
  return <TickRow {...row} on={value} onChange={set} />;
}
