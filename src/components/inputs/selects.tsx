import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { boxClasses, Labelled, type LabelProps } from './Labelled';
import { OptionMenu, type OptionMenuProps } from './OptionMenu';
import { TextField, type TextFieldProps } from './TextField';
import { useBoundField } from './useBoundField';

type SelectBoxProps<Value extends string> = LabelProps &
  Omit<OptionMenuProps<Value>, 'name' | 'title' | 'chevronOnly'>;

export function SelectBox<Value extends string>({
  choices,
  value,
  onChange,
  placeholder = 'Choose',
  ...labels
}: SelectBoxProps<Value>): ReactElement {
  return (
    <Labelled {...labels}>
      <View className={boxClasses(labels.error)}>
        <OptionMenu
          name={labels.spoken ?? labels.label}
          title={labels.label}
          choices={choices}
          value={value}
          onChange={onChange}
          placeholder={placeholder}
        />
      </View>
    </Labelled>
  );
}

/** Free text, with a pick-list at its end. */
export function PickField({
  options,
  ...field
}: TextFieldProps & { options: readonly string[] }): ReactElement {
  const { value, set } = useBoundField<string>(field.name);
  const choices = useMemo(
    () => options.map(option => ({ value: option, label: option })),
    [options],
  );
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
      trailing={
        <OptionMenu
          chevronOnly
          name={`${field.spoken ?? field.label} list`}
          title={field.label}
          choices={choices}
          value={value}
          onChange={set}
        />
      }
    />
  );
}
