import { msg } from '@lingui/core/macro';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { isBuiltInText, type FormText } from '../../domain/entities/FormText';
import { useLocale } from '../../hooks';
import { useEditorScope } from '../editorScope';
import { boxClasses, Labelled, type LabelProps } from './Labelled';
import { OptionMenu, type OptionMenuProps } from './OptionMenu';
import { TextField, type TextFieldProps } from './TextField';
import { useBoundField } from '../fields/fieldHooks';

type SelectBoxProps<Value extends string> = LabelProps &
  Omit<OptionMenuProps<Value>, 'name' | 'title' | 'chevronOnly'> & { leading?: ReactNode };

export function SelectBox<Value extends string>({
  choices,
  value,
  onChange,
  placeholder,
  leading,
  ...labels
}: SelectBoxProps<Value>): ReactElement {
  const { t } = useLocale();
  return (
    <Labelled {...labels}>
      <View className={boxClasses(labels.error)}>
        {leading}
        <OptionMenu
          name={labels.spoken ?? labels.label}
          title={labels.label}
          choices={choices}
          value={value}
          onChange={onChange}
          placeholder={placeholder ?? t(msg`Choose`)}
        />
      </View>
    </Labelled>
  );
}

/** Free text in the form editor, with a pick-list at its end. */
export function PickField({
  options,
  ...field
}: TextFieldProps & { options: readonly FormText[] }): ReactElement {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const { value, set } = useBoundField<FormText>(field.name);
  const choices = useMemo(
    () => options.map(resolveText).map(label => ({ value: label, label })),
    [options, resolveText],
  );
  const fieldName = field.spoken ?? field.label;
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
      trailing={
        <OptionMenu
          chevronOnly
          name={t(msg`${fieldName} list`)}
          title={field.label}
          choices={choices}
          value={isBuiltInText(value) ? resolveText(value) : value}
          onChange={label => set(options.find(option => resolveText(option) === label) ?? label)}
        />
      }
    />
  );
}
